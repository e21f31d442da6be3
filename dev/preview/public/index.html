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
          border-radius: 20px;
          overflow: hidden;
          box-shadow: 0 0 0 8px light-dark(#14201c, #29342f);
        }
        #device-controls {
          display: grid;
          gap: 8px;
          box-sizing: border-box;
          width: 300px;
          max-height: 100%;
          padding: 8px 20px 20px;
          overflow: auto;
          border-radius: 18px;
          background: light-dark(#ffffff, #18211e);
        }
        #device-controls strong {
          padding: 12px 0 4px;
        }
        #device-controls label {
          display: flex;
          align-items: center;
          justify-content: space-between;
        }
        #device-controls :is(select, button) {
          padding: 8px 12px;
          border: 0;
          border-radius: 10px;
          background: light-dark(#efece4, #232e2a);
          color: inherit;
          font: inherit;
          cursor: pointer;
        }
        #device-controls select {
          width: 144px;
        }
        #device-controls button {
          text-align: start;
        }
        #device-controls button:active {
          opacity: 0.7;
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <aside id="device-controls"><strong>Fake device</strong></aside>
  </body>
</html>
