class Utf8Encoder {
    encode(text = ''): Uint8Array {
        return Uint8Array.from(unescape(encodeURIComponent(text)), byte => byte.charCodeAt(0));
    }
}

Object.assign(globalThis, { TextEncoder: Utf8Encoder });

export {};
