<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <link rel="icon" href="data:," />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      html {
        overflow: hidden;
        color-scheme: light dark;
        background: light-dark(#dce3ee, #050b16);
      }
      #root {
        display: flex;
      }
      input:focus {
        outline: none;
      }
      /* In a wide window the body is the phone. Its transform makes it the containing block of modals. */
      @media (min-width: 800px) {
        html body {
          width: 390px;
          height: min(844px, 100% - 48px);
          transform: translate(calc(50vw - 380px), 24px);
        }
        body > :not(#root) > div {
          clip-path: inset(0 round 24px);
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
