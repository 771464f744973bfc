/* The page around the app, and its color until the app has drawn. */
html {
    color-scheme: light dark;
    background: light-dark(#fafafa, #0a0a0a);
    overscroll-behavior: none;
    -webkit-font-smoothing: antialiased;
}

html,
body,
#root {
    height: 100%;
}

body {
    margin: 0;
    overflow: hidden;
}

#root {
    display: flex;
}

.unusable-browser {
    max-width: 420px;
    margin: auto;
    padding: 16px;
    color: light-dark(#212121, #e0e0e0);
    font:
        16px/26px Inter,
        sans-serif;
    text-align: center;
}

.unusable-browser h1 {
    font:
        24px/32px InterBold,
        sans-serif;
}
