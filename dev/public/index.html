<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Lulltide</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* Phones draw no scroll bar or input outline, and react-native-web ignores thumbColor on a switch that is on. */
      * {
        scrollbar-width: none;
      }
      input,
      textarea {
        outline: none;
      }
      div:has(> input[role='switch']) > div:nth-child(2) {
        background-color: white !important;
      }
      /* A browser scrolls an `overflow: hidden` view to reveal a focused input, which lifts a sheet. Phones only clip. */
      [style*='overflow: hidden'] {
        overflow: clip !important;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
