<resources>
    <color name="primary">#005F73</color>
    <color name="background">#F4F7F8</color>
</resources>
