import type { Manifest } from '@facing/engine/packs';

import { EXAMPLE_SENTENCES } from './examples';

const OCR = { revision: 'rapidocr-3.10.1', licence: 'Apache-2.0' };
const TASK = '{source}: {text}\n{target}:';

/** Real but small models, for tests and benchmarks only. Gemma 3 270M is a base model, so its prompt is a few examples. */
export const TEST_MANIFEST: Manifest = {
    version: 'test-1',
    detector: {
        ...OCR,
        id: 'PP-OCRv6_det_small',
        repository: 'test/PP-OCRv6_det_small',
        weights: { name: 'inference.onnx', bytes: 9929594, sha256: '090f04abcd9d9a7498bc4ebf677e4cb9bdce1fe4197ddb7e529f1ef44e1ff94f' },
    },
    recognizers: [
        {
            ...OCR,
            id: 'PP-OCRv6_rec_small',
            repository: 'test/PP-OCRv6_rec_small',
            scripts: ['japanese', 'chinese', 'latin'],
            eightBit: true,
            weights: { name: 'inference.onnx', bytes: 21234383, sha256: '6f327246b50388f3c176ae304bd95767ea6dc0c9ae92153ef8cbe210b3c14884' },
            dictionary: { name: 'inference.yml', bytes: 187250, sha256: 'a79dc30f3e34d868916f11a8b7d42541bbab8186d5df5856435fde0ca9e5f271' },
        },
    ],
    translators: [
        {
            id: 'gemma-3-270m',
            repository: 'test/gemma-3-270m',
            revision: '1.0.0',
            licence: 'Gemma Terms of Use',
            weights: { name: 'gemma-3-270m-q4_k_m.gguf', bytes: 253113024, sha256: 'a5fd3b62230aa5ec60212297dc9d20eaa70578ac519e00d93a17e44c087a6818' },
            use: 'device',
            contextTokens: 1024,
            template: {
                turn: '{examples}{prompt}',
                plain: TASK,
                withTerms: `{terms}${TASK}`,
                withContext: `Note: {context}\n${TASK}`,
                withTermsAndContext: `{terms}Note: {context}\n${TASK}`,
                term: '{source}: {from}\n{target}: {to}\n\n',
                examples: { pair: '{source}: {from}\n{target}: {to}\n\n', sentences: EXAMPLE_SENTENCES },
                stop: ['\n'],
            },
        },
    ],
};
