import { lazy, Suspense } from 'react';
import Page from '../../components/page.js';

// The readers and their libraries are large, and most visits never need them.
const Transfer = lazy(() => import('./transfer.js'));

export default function LazyTransfer() {
    return (
        <Suspense fallback={<Page title="Import and export" />}>
            <Transfer />
        </Suspense>
    );
}
