<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <link rel="icon" href="data:," />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        overflow: hidden;
      }

      #root {
        display: flex;
      }

      /* A phone draws no focus ring. */
      input,
      textarea {
        outline: none;
      }

      @media (pointer: coarse) {
        :focus-visible {
          outline: none;
        }
      }

      /* react-native-web draws an outdated switch and ignores thumbColor while it is on. This is the shape on a phone. */
      div:has(> input[role='switch']) {
        width: 51px !important;
        height: 31px !important;

        > :nth-child(1) {
          height: 100%;
          border-radius: 16px !important;
        }

        > :nth-child(2) {
          left: 2px !important;
          width: 27px !important;
          height: 27px !important;
          margin: 2px 0 !important;
          background: white !important;
        }

        &:has(:checked) > :nth-child(2) {
          left: 22px !important;
        }
      }

      /* The status bar and the home indicator. Both have no height unless safe-area insets are emulated. */
      body::before,
      body::after {
        position: fixed;
        z-index: 10000;
        overflow: hidden;
        pointer-events: none;
      }

      body::before {
        content: '9:41';
        top: 0;
        left: 36px;
        height: env(safe-area-inset-top);
        font: 600 15px / env(safe-area-inset-top) sans-serif;
      }

      body::after {
        content: '';
        bottom: 8px;
        left: calc(50% - 67px);
        width: 134px;
        height: min(5px, env(safe-area-inset-bottom));
        border-radius: 3px;
        background: canvastext;
      }

      /*
       * expo-router's web sheet moves a full-height drawer down to its detent, which hides the sheet's footer.
       * A phone resizes the content instead.
       */
      [data-vaul-drawer] {
        box-sizing: border-box;
        padding-bottom: var(--snap-point-height, 0);
      }

      /* The height of a page sheet on a tablet. */
      :root {
        --expo-router-modal-height: 88dvh;
      }

      /* A modal without detents fills the screen, so it has no rounded corners. */
      [data-vaul-snap-points='false']:not([style*='height: auto']) > [data-presentation='formSheet'] {
        border-radius: 0 !important;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
