// Plain elements, styled by page.css: there is no session here to take a theme from.
export default function UnusableBrowser({ title, advice }) {
    return (
        <main className="unusable-browser">
            <img src="/favicon.svg" alt="" width={72} height={72} />
            <h1>{title}</h1>
            <p>{advice}</p>
        </main>
    );
}
