<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Turnbloom preview</title>
    <link rel="icon" href="data:," />
    <style>
      @font-face {
        font-family: Lato-Regular;
        src: url(/assets/src/assets/fonts/Lato-Regular.ttf);
      }
      @font-face {
        font-family: Lato-Bold;
        src: url(/assets/src/assets/fonts/Lato-Bold.ttf);
      }
      @font-face {
        font-family: Lato-Black;
        src: url(/assets/src/assets/fonts/Lato-Black.ttf);
      }
      html,
      body,
      #root {
        display: flex;
        flex: 1;
        min-width: 0;
        height: 100%;
        margin: 0;
        scrollbar-width: none;
      }
      #root * {
        scrollbar-width: none;
      }
      /* A phone draws no focus ring around a text field or a scroll view that was tapped. */
      input:focus,
      textarea:focus {
        outline: none;
      }
      /* A native icon neither shrinks nor paints below a background view. */
      svg {
        position: relative;
        flex-shrink: 0;
      }
      /* react-native-web ignores thumbColor while a switch is on. */
      div:has(+ input[role='switch']) {
        background-color: white !important;
      }
      .gradient {
        position: absolute;
        inset: 0;
      }
      .picker {
        padding: 14px;
        border: 1px solid #ddd3de;
        border-radius: 14px;
        font: 20px Lato-Bold;
        text-align: center;
      }
      .preview {
        display: flex;
        flex: 1;
        justify-content: safe center;
        gap: 32px;
        padding: 16px;
        overflow: auto;
        background: #e8e4ea;
        color: #221a24;
        font: 14px Lato-Regular;
      }
      .preview iframe {
        flex: none;
        box-sizing: content-box;
        border: 8px solid #221a24;
        border-radius: 36px;
        /* The padding stands for the status bar and the home bar. */
        padding: 20px 0 8px;
        background: linear-gradient(#f4e1ec 50%, white 50%);
      }
      .preview .phone {
        width: 390px;
        max-height: 844px;
      }
      .preview .tablet {
        width: 1080px;
        max-height: 810px;
      }
      .preview aside {
        display: flex;
        flex: none;
        flex-direction: column;
        gap: 6px;
        width: 260px;
      }
      .preview h1,
      .preview h2 {
        margin: 12px 0 0;
        font: 18px Lato-Black;
      }
      .preview h2 {
        font-size: 15px;
      }
      .preview p {
        margin: 0;
      }
      .preview button,
      .preview select {
        padding: 6px 12px;
        border: 0;
        border-radius: 10px;
        background: white;
        font: 14px Lato-Bold;
        text-align: left;
        cursor: pointer;
      }
      .preview small {
        display: block;
        color: #665c68;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script src="/dev/preview/index.bundle?platform=web&dev=true"></script>
  </body>
</html>
