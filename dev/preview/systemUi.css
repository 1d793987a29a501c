/* The parts of a phone that are outside the app: its launcher and its notifications. */

body:has(.launcher) {
  background: linear-gradient(#1e293b, #0f172a);
}

.launcher {
  position: fixed;
  inset: auto 0 64px;
  margin: auto;
  padding: 72px 0 0;
  border: 0;
  background: url('../../android/app/src/main/res/mipmap-xxxhdpi/ic_launcher.png')
    top / 64px no-repeat;
  color: white;
  font:
    14px Roboto,
    system-ui;
  cursor: pointer;

  @media (height < 500px) {
    inset: auto 64px 64px auto;
  }
}

.notification-tray {
  position: fixed;
  inset: 48px 12px auto;
  display: grid;
  gap: 8px;
  max-width: 420px;
  margin: auto;
}

.notification {
  padding: 16px 16px 8px;
  border-radius: 20px;
  background: white;
  box-shadow: 0 4px 20px #0004;
  color: #1a2b32;
  font:
    15px Roboto,
    system-ui;
  cursor: pointer;

  p {
    margin: 4px 0 8px;
  }

  button {
    padding: 12px 24px 12px 0;
    border: 0;
    background: none;
    color: #005f73;
    font: inherit;
    font-weight: 600;
    cursor: pointer;
  }
}
