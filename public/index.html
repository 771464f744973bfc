<!doctype html>
<!-- translate="no": a browser's translator would send the notes on screen to its maker. -->
<html lang="en" translate="no">
    <head>
        <meta charset="utf-8" />
        <meta
            name="viewport"
            content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
        />
        <title>Foldaway</title>
        <meta
            name="description"
            content="Private notes and to-dos in nested folders, encrypted end to end."
        />
        <meta name="theme-color" media="(prefers-color-scheme: light)" content="#FAFAFA" />
        <meta name="theme-color" media="(prefers-color-scheme: dark)" content="#0A0A0A" />
        <link rel="icon" href="/favicon.svg" type="image/svg+xml" />
        <link rel="apple-touch-icon" href="/icons/maskable.png" />
        <link rel="manifest" href="/manifest.webmanifest" />
    </head>
    <body>
        <noscript>Foldaway needs JavaScript, because it encrypts your notes in this browser.</noscript>
        <div id="root"></div>
    </body>
</html>
