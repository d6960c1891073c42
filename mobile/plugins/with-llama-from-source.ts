import { type ConfigPlugin, withGradleProperties, withPodfile } from 'expo/config-plugins';

const GRADLE_FLAG = 'rnllamaBuildFromSource';
const PODFILE_FLAG = "ENV['RNLLAMA_BUILD_FROM_SOURCE'] = '1'";

/** llama.rn's prebuilt libraries write prompts to the system log. Only a build from source takes our patch. */
const withLlamaFromSource: ConfigPlugin = config => {
    const withGradle = withGradleProperties(config, mod => {
        const others = mod.modResults.filter(item => item.type !== 'property' || item.key !== GRADLE_FLAG);
        mod.modResults = [...others, { type: 'property', key: GRADLE_FLAG, value: 'true' }];
        return mod;
    });
    return withPodfile(withGradle, mod => {
        if (!mod.modResults.contents.includes(PODFILE_FLAG)) mod.modResults.contents = `${PODFILE_FLAG}\n${mod.modResults.contents}`;
        return mod;
    });
};

export default withLlamaFromSource;
