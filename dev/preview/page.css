body {
  display: grid;
  justify-content: center;
  gap: 20px;
  margin: 0;
  padding: 24px;
  background: #dde5e8;
  color: #1a2b32;
  font:
    15px/1.4 Roboto,
    system-ui,
    sans-serif;
}

h1,
h2,
p,
figure {
  margin: 0;
}

p,
figcaption {
  color: #4a5c64;
}

header {
  display: flex;
  align-items: baseline;
  gap: 16px;
}

h1 {
  color: #005f73;
  font-size: 26px;
}

h2 {
  font-size: 18px;
}

main {
  display: flex;
  align-items: start;
  gap: 24px;
}

figcaption {
  margin: 0 0 8px 8px;

  strong {
    margin-right: 4px;
    color: #1a2b32;
  }
}

.tv {
  --width: 960px;
  --height: 540px;
  --radius: 14px;
}

.tablet {
  --width: 960px;
  --height: 540px;
  --radius: 18px;
  --zoom: 0.41;
}

.phone {
  --width: 390px;
  --height: 844px;
  --radius: calc(52px * var(--scale));
}

/* Each iframe keeps its device's real size; page.js sets --scale to fit the window. */
.screen {
  --device-scale: calc(var(--scale) * var(--zoom, 1));

  width: calc(var(--width) * var(--device-scale));
  height: calc(var(--height) * var(--device-scale));
  overflow: clip;
  border: 8px solid #0f172a;
  border-radius: var(--radius);
  background: #0f172a;
  box-shadow: 0 12px 28px rgb(15 23 42 / 20%);
}

iframe {
  width: var(--width);
  height: var(--height);
  border: 0;
  transform: scale(var(--device-scale));
  transform-origin: top left;
}

.home {
  display: grid;
  grid-template-columns: 1fr auto;
  align-items: end;
  align-self: stretch;
  align-content: space-between;
  width: calc(960px * var(--scale) + 16px);
  gap: 8px 20px;

  .tv {
    grid-column: span 2;
  }
}

.push-button {
  display: flex;
  align-items: center;
  align-self: stretch;
  gap: 24px;
  margin-top: 29px;
  padding: 16px 16px 16px 28px;
  border-radius: 20px;
  background: #fff;

  button {
    flex: none;
    width: calc(120px * var(--scale));
    aspect-ratio: 1;
    border: 0;
    border-radius: 50%;
    background: #a81b25;
    box-shadow: 0 0 0 10px #fdebec;
    color: #fff;
    cursor: pointer;
    font: inherit;
    font-size: 22px;
    font-weight: 700;
    transition: scale 100ms;
  }

  button:active {
    scale: 0.94;
  }

  button:focus-visible {
    outline: 3px solid #1a2b32;
    outline-offset: 10px;
  }
}
