<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#ffffff" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#1e2022" media="(prefers-color-scheme: dark)" />
    <meta name="robots" content="noindex" />
    <title>Staydesk</title>
    <style>
      :root {
        --page: #f2f3f5;
        --focus: #086a8a;
      }
      @media (prefers-color-scheme: dark) {
        :root {
          --page: #111214;
          --focus: #5cc4e6;
        }
      }
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: var(--page);
        -webkit-font-smoothing: antialiased;
      }
      #root {
        display: flex;
      }
      /* React Navigation hides a covered screen with display: none, which loses a list's place. */
      [aria-hidden="true"]:has(main) {
        display: flex !important;
        content-visibility: hidden;
      }
      /* The same, but a browser has to restyle everything inside. */
      @supports not (content-visibility: hidden) {
        [aria-hidden="true"]:has(main) {
          visibility: hidden;
        }
      }
      * {
        scrollbar-width: thin;
      }
      :focus-visible {
        outline: 2px solid var(--focus);
        outline-offset: -2px;
      }
      /* A filled button is the ring's own colour, so the ring gets a gap. */
      button:focus-visible {
        box-shadow: inset 0 0 0 4px var(--page);
      }
      /* The box around a text field draws its focus, and a heading only holds the place. */
      h1:focus-visible,
      input:focus-visible,
      textarea:focus-visible {
        outline: none;
      }
      @media (prefers-reduced-motion: no-preference) {
        [aria-modal] {
          animation: appear 140ms ease-out;
        }
      }
      @keyframes appear {
        from {
          opacity: 0;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Staydesk needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
