import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { NetworkStateType, useNetworkState } from 'expo-network';
import type { LanguageCode } from '@facing/contract';
import { useTranslation } from 'react-i18next';

import { describeFault, formatSize, languageName, wordFault } from '@/shared/i18n';
import { ActionButton, AppText, ConfirmSheet, ProgressLine } from '@/shared/ui';

import { downloadPack, useDownloads, usePacks } from '../model/packs';

const BYTES_IN_MB = 1_000_000;

/** States a pack's size, asks before it uses mobile data, and follows the download. */
export function PackDownload({ code, quiet }: { code: LanguageCode; quiet?: boolean }): ReactElement {
    const { t } = useTranslation(['settings', 'common']);
    const { data: list, error } = usePacks();
    const running = useDownloads(state => state.running[code]);
    const fault = useDownloads(state => state.faults[code]);
    const onMobileData = useNetworkState().type === NetworkStateType.CELLULAR;
    const [asking, setAsking] = useState(false);
    const pack = list?.find(candidate => candidate.code === code);
    const words = { language: languageName(code), size: formatSize(pack?.missingMb ?? 0) };
    const label = pack?.missingMb ? t('pack.download', words) : t('pack.add');
    const problem = fault ? wordFault(fault) : error && describeFault(error);

    if (running) {
        return (
            <View className="flex-row items-center gap-3">
                <View className="flex-1 gap-2">
                    <AppText variant="small" colour="ink-soft">
                        {t('pack.progress', { done: formatSize(running.doneBytes / BYTES_IN_MB), total: formatSize(running.totalBytes / BYTES_IN_MB) })}
                    </AppText>
                    <ProgressLine fraction={running.doneBytes / (running.totalBytes || 1)} label={t('pack.downloading', words)} />
                </View>
                <ActionButton label={t('common:cancel')} kind="outline" small onPress={running.cancel} />
            </View>
        );
    }
    return (
        <View className="gap-2">
            {!!problem && (
                <AppText variant="small" colour="coral" role="alert">
                    {problem}
                </AppText>
            )}
            {pack?.downloaded ? (
                <AppText variant="choice" colour="lime-ink" role="status">
                    {t('pack.ready', words)}
                </AppText>
            ) : (
                <ActionButton
                    label={label}
                    accessibilityLabel={`${label}, ${words.language}`}
                    icon="download-outline"
                    kind={quiet ? 'outline' : 'main'}
                    small
                    busy={!list && !error}
                    onPress={() => (onMobileData && pack?.missingMb ? setAsking(true) : void downloadPack(code))}
                />
            )}
            <ConfirmSheet
                open={asking}
                title={t('pack.mobileDataTitle')}
                message={t('pack.mobileData', words)}
                confirmLabel={t('pack.download', words)}
                onConfirm={() => void downloadPack(code)}
                onClose={() => setAsking(false)}
            />
        </View>
    );
}
