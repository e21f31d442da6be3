<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Halal Directory preview</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body {
        height: 100%;
        margin: 0;
        overflow: hidden;
        color-scheme: light dark;
      }
      #root {
        display: flex;
        height: 100%;
      }
      #device-controls {
        display: none;
      }
      input,
      textarea {
        outline: none;
      }
      /* react-native-web ignores `thumbColor` while a switch is on, and uses this teal. */
      [style*='background-color: rgb(0, 150, 136)'] {
        background-color: white !important;
      }
      * {
        scrollbar-width: none;
      }
      @media (min-width: 760px) {
        body {
          display: flex;
          gap: 32px;
          align-items: center;
          justify-content: center;
          background: light-dark(#d9d5c9, #060a09);
          font: 14px system-ui;
        }
        #root {
          width: 390px;
          max-height: 844px;
          border-radius: 28px;
          overflow: hidden;
        }
        #device-controls {
          display: grid;
          gap: 12px;
          width: 240px;
        }
        #device-controls label {
          display: flex;
          justify-content: space-between;
          gap: 12px;
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <aside id="device-controls"><strong>Fake device</strong></aside>
  </body>
</html>
