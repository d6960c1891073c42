import { useState } from 'react';

export const DOUBLE_TAP_MS = 240;
/** The second tap has to end, too. */
const SECOND_TAP_MS = 80;
/** A press later than this after a gesture comes from a keyboard or a screen reader, which touch nothing. */
const GESTURE_ECHO_MS = 1_000;

/** Tells single taps from the presses that a double tap or a drag also causes. */
export interface Taps {
    noteTouch: () => void;
    noteGesture: () => void;
    /** Runs a press's action once it is clear that the press was a tap of its own. */
    onSingleTap: (action: () => void) => void;
}

function createTaps(): Taps {
    let gestures = 0;
    let echoesUntil = 0;
    return {
        noteTouch: () => void (echoesUntil = 0),
        noteGesture: () => {
            gestures++;
            echoesUntil = Date.now() + GESTURE_ECHO_MS;
        },
        onSingleTap: action => {
            const before = gestures;
            if (Date.now() >= echoesUntil) setTimeout(() => gestures === before && action(), DOUBLE_TAP_MS + SECOND_TAP_MS);
        },
    };
}

export function useTaps(): Taps {
    return useState(createTaps)[0];
}
