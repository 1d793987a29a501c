<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Kinbell preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./preview/page.css" />
  </head>
  <body>
    <header>
      <h1>Kinbell</h1>
      <p>Maple Home Care: four devices on one live server</p>
    </header>
    <main>
      <section class="home">
        <figure class="tv">
          <figcaption><strong>Haru Sato</strong> Patient’s TV</figcaption>
          <div class="screen">
            <iframe
              title="Haru’s TV"
              src="device.html?name=Living+room+TV&kind=tv&login=haru"
              allow="autoplay; camera; microphone"
            ></iframe>
          </div>
        </figure>
        <div class="push-button">
          <button type="button" id="press-button">Help</button>
          <div>
            <h2>Haru’s bedroom button</h2>
            <p id="press-status" role="status">
              Press it to ring all staff. The first to answer gets live video.
            </p>
          </div>
        </div>
        <figure class="tablet">
          <figcaption><strong>Edith Moore</strong> Patient’s tablet</figcaption>
          <div class="screen">
            <iframe
              title="Edith’s tablet"
              src="device.html?name=Living+room+tablet&login=edith"
              allow="autoplay; camera; microphone"
            ></iframe>
          </div>
        </figure>
      </section>
      <figure class="phone">
        <figcaption><strong>Maria Lopez</strong> Admin</figcaption>
        <div class="screen">
          <iframe
            title="Maria’s phone"
            src="device.html?name=Maria’s+phone&login=maria"
            allow="autoplay; camera; microphone"
          ></iframe>
        </div>
      </figure>
      <figure class="phone">
        <figcaption><strong>Ken Sato</strong> Family</figcaption>
        <div class="screen">
          <iframe
            title="Ken’s phone"
            src="device.html?name=Ken’s+phone&login=ken"
            allow="autoplay; camera; microphone"
          ></iframe>
        </div>
      </figure>
    </main>
    <script type="module" src="./preview/page.js"></script>
  </body>
</html>
