<!DOCTYPE html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Fluebook</title>
    <style>
      :root {
        color-scheme: light dark;
      }
      body {
        position: relative;
        height: 100dvh;
        margin: 0;
      }
      #phone {
        display: flex;
        height: 100%;
        overflow: hidden;
      }

      aside {
        position: absolute;
        top: 100%;
        padding: 16px;
        font: 14px/1.4 Roboto, system-ui, sans-serif;
      }
      aside h2 {
        margin: 20px 0 8px;
        font-size: 13px;
        letter-spacing: 0.04em;
        text-transform: uppercase;
      }
      aside h2:first-child {
        margin-top: 0;
      }
      aside p {
        margin: 4px 0;
      }
      aside label {
        display: block;
        padding: 3px 0;
      }
      aside button {
        margin: 4px 6px 2px 0;
        padding: 6px 10px;
        font: inherit;
      }
      aside code {
        user-select: all;
      }
      aside details {
        margin-bottom: 6px;
        padding: 8px 12px;
        border-radius: 8px;
        background: Canvas;
      }
      aside details p {
        white-space: pre-wrap;
        overflow-wrap: anywhere;
      }

      /* The body is the phone. The transform keeps the app's dialogs inside it. */
      @media (min-width: 860px) {
        html {
          background: light-dark(#e4e8ee, #05080c);
        }
        body {
          width: 390px;
          height: min(844px, 100dvh - 48px);
          margin: 24px calc(50% - 410px);
          border-radius: 24px;
          box-shadow: 0 0 0 8px #2c3747;
          transform: translateZ(0);
        }
        body > div {
          border-radius: inherit;
        }
        aside {
          top: 0;
          left: 100%;
          width: 400px;
          padding: 0 0 24px 36px;
        }
      }
    </style>
  </head>
  <body>
    <div id="phone"></div>
  </body>
</html>
