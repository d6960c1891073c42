import { transliterate } from '@facing/cast';

import { createGlossaryTranslator } from './application/glossary-translator';
import { assembleServer, type Backend, listen } from './assemble';
import { openTranslator } from './infrastructure/models';
import { type BackendOptions, readSettings } from './settings';

export type { Backend } from './assemble';
export { type BackendOptions, settingsFromEnvironment } from './settings';

export async function startBackend(options: BackendOptions = {}): Promise<Backend> {
    const settings = readSettings(options);
    const translator = await openTranslator(settings);
    const server = await assembleServer(settings, { translate: createGlossaryTranslator(translator, transliterate), unmetered: options.unmetered });
    return listen(server.addHook('onClose', translator.release), settings);
}
