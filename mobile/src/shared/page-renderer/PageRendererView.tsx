'use dom';

import { useEffect } from 'react';
import type { DOMProps } from 'expo/dom';

import type { AppCalls } from './bridge/protocol';
import { serveJobs } from './bridge/serve-jobs';
import { createBrowserWorkshop } from './browser-workshop';

let serving = false;

/** Runs in the web view, which has the JIT, WebAssembly and canvas that the app's own JavaScript lacks. It shows nothing. */
export default function PageRendererView({ dom: _dom, ...app }: AppCalls & { dom?: DOMProps }): null {
    useEffect(() => {
        if (serving) return;
        serving = true;
        // pdf.js draws a slice a frame, and a hidden web view may be given no frames.
        window.requestAnimationFrame = draw => {
            queueMicrotask(() => draw(performance.now()));
            return 0;
        };
        void serveJobs(app, createBrowserWorkshop(app.readAsset));
    }, [app]);
    return null;
}
