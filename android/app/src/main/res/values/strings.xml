<resources>
    <string name="app_name">Kinbell</string>
</resources>
