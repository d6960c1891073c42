import type { Manifest, PromptTemplate } from './manifest';

export const MODEL_HUB_URL = 'https://huggingface.co';

const licence = 'Apache-2.0';

/** Phones sold with 6 GB report from about 5.4 GB; those with 4 GB report under 4.3. */
const SIX_GB_PHONE_BYTES = 5_000_000_000;

const HY_TERMS = 'Reference the following translations:\n{terms}\n';
const HY_CONTEXT = '[Background Information]\n{context}\n\n';
const HY_TASK_IN_CONTEXT =
    'Please translate the following text into {target}, taking the provided background information into consideration.\n\n[Source Text]\n{text}';

const HY_PROMPTS = {
    plain: 'Translate the following text into {target}. Note that you should only output the translated result without any additional explanation:\n\n{text}',
    withTerms: `${HY_TERMS}Translate the following text into {target}. Note that you must ONLY output the translated result without any additional explanation:\n\n{text}`,
    withContext: HY_CONTEXT + HY_TASK_IN_CONTEXT,
    withTermsAndContext: HY_CONTEXT + HY_TERMS + HY_TASK_IN_CONTEXT,
    term: '{from} translates to {to}\n',
} satisfies Partial<PromptTemplate>;

export const DEFAULT_MANIFEST: Manifest = {
    version: '1',
    detector: {
        id: 'PP-OCRv6_small_det',
        repository: 'PaddlePaddle/PP-OCRv6_small_det_onnx',
        revision: '28fe5895c24fd108c19eb3e8479f4ab385fbfc62',
        licence,
        weights: { name: 'inference.onnx', bytes: 9880512, sha256: 'd73e0058b7a8086bbd57f3d10b8bcd4ff95363f67e06e2762b5e814fe9c9410e' },
    },
    recognizers: [
        {
            id: 'PP-OCRv6_small_rec',
            repository: 'PaddlePaddle/PP-OCRv6_small_rec_onnx',
            revision: 'b8f84f0b80c529de40b4fbb3544b84fa7233a513',
            licence,
            scripts: ['japanese', 'chinese', 'latin'],
            eightBit: true,
            weights: { name: 'inference.onnx', bytes: 21159378, sha256: '5435fd747c9e0efe15a96d0b378d5bd157e9492ed8fd80edf08f30d02fa24634' },
            dictionary: { name: 'inference.yml', bytes: 150579, sha256: 'ab078671bb49f06228eadccd34f1bb501e157f7a047095ffb943ba81512c77d1' },
        },
        {
            id: 'korean_PP-OCRv5_mobile_rec',
            repository: 'PaddlePaddle/korean_PP-OCRv5_mobile_rec_onnx',
            revision: '5c6f574b8e2230adf4287b33e736d71b9fabd28e',
            licence,
            scripts: ['korean'],
            weights: { name: 'inference.onnx', bytes: 13418787, sha256: '92f0b7785e64fc9090106a241cf4c1eb97472824558272751b88a2a4476d3a08' },
            dictionary: { name: 'inference.yml', bytes: 96039, sha256: 'f757fa1c40e99edcf27e9cce879b93eb2a51fa46f5ef39095689b8c37dd75998' },
        },
        {
            id: 'eslav_PP-OCRv5_mobile_rec',
            repository: 'PaddlePaddle/eslav_PP-OCRv5_mobile_rec_onnx',
            revision: '9a32171fc5718746875e1a261818884517975013',
            licence,
            scripts: ['cyrillic'],
            weights: { name: 'inference.onnx', bytes: 7887627, sha256: 'b3018ef2b09a0250b6e0c8e871c927098363e5fd4df890cc68e8358eb0aaf1bd' },
            dictionary: { name: 'inference.yml', bytes: 4538, sha256: '025039bac23eb4a308efcefa4d58eab3af440767815c6ba6938468bf6353ee5a' },
        },
    ],
    translators: [
        {
            id: 'Hy-MT2-1.8B',
            repository: 'tencent/Hy-MT2-1.8B-GGUF',
            revision: 'a0c709d9fac510f2c807aa3af52872340dc37a4a',
            licence,
            weights: { name: 'Hy-MT2-1.8B-Q4_K_M.gguf', bytes: 1133080448, sha256: 'dc5f44fcf1fa496ee7ad725982c0c8c553a4de00259b53af84c4b89fb0c06699' },
            use: 'device',
            minMemoryBytes: SIX_GB_PHONE_BYTES,
            contextTokens: 2048,
            template: { ...HY_PROMPTS, turn: '<｜hy_begin▁of▁sentence｜><｜hy_User｜>{prompt}<｜hy_Assistant｜>', stop: ['<｜hy_place▁holder▁no▁2｜>'] },
        },
        {
            id: 'LMT-60-0.6B',
            repository: 'mradermacher/LMT-60-0.6B-GGUF',
            revision: '86942b9f925bfccd4196d4982578b46413a1f73f',
            licence,
            weights: { name: 'LMT-60-0.6B.Q4_K_M.gguf', bytes: 484220000, sha256: '743c6cdc13294b5c470ec0e89e79d64f96ef0cab94ce1285c78da4dc0f56be5c' },
            use: 'device',
            contextTokens: 1024,
            pivots: ['en', 'zh'],
            template: {
                turn: '<|im_start|>user\n{prompt}<|im_end|>\n<|im_start|>assistant\n',
                plain: 'Translate the following text from {source} into {target}:\n{source}: {text}\n{target}:',
                stop: ['<|im_end|>'],
            },
        },
        {
            id: 'Hy-MT2-7B',
            repository: 'tencent/Hy-MT2-7B-GGUF',
            revision: 'ab8472660ac61fac25f1af43fac2599d52a8a775',
            licence,
            weights: { name: 'Hy-MT2-7B-Q4_K_M.gguf', bytes: 4624648896, sha256: '9f96256500f3fc1ab4d64336b58f52a949a95ad7516b0c229476eef782f9f77b' },
            use: 'server',
            contextTokens: 2048,
            // The file declares `$` as its end token.
            overrides: { 'tokenizer.ggml.eos_token_id': 127960, 'tokenizer.ggml.eot_token_id': 127967 },
            template: { ...HY_PROMPTS, turn: '<|startoftext|>{prompt}<|extra_0|>', stop: ['<|eos|>', '<|extra_5|>'] },
        },
    ],
};
