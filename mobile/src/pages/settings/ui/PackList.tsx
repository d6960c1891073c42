import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import type { LanguageCode } from '@facing/contract';
import { useTranslation } from 'react-i18next';

import { describeFault, formatSize, languageName } from '@/shared/i18n';
import { ActionButton, AppText, ConfirmSheet, LanguageSheet, Notice, Section, SquareButton, toastFault } from '@/shared/ui';

import { PackDownload, removePack, useDownloads, usePacks } from '@/entities/language-pack';

export function PackList(): ReactElement {
    const { t } = useTranslation(['settings', 'common']);
    const { data: packs = [], error, refetch } = usePacks();
    const running = useDownloads(state => state.running);
    const faults = useDownloads(state => state.faults);
    const [picking, setPicking] = useState(false);
    const [wanted, setWanted] = useState<LanguageCode | null>(null);
    const [doomed, setDoomed] = useState<LanguageCode | null>(null);
    const shown = packs.filter(({ code, downloaded }) => downloaded || code === wanted || running[code] || faults[code]);

    function remove(code: LanguageCode): void {
        setWanted(null);
        removePack(code).catch(toastFault);
    }

    return (
        <Section label={t('packs.label')}>
            {error && <Notice failure message={describeFault(error)} actions={[{ label: t('common:retry'), onPress: () => void refetch() }]} />}
            {shown.map(({ code, downloaded, sizeMb }) => (
                <View key={code} className="gap-2 rounded border border-line bg-surface p-3">
                    <View className="flex-row items-center gap-3">
                        <View className="flex-1">
                            <AppText variant="strong">{languageName(code)}</AppText>
                            <AppText variant="small" colour="ink-faint">
                                {formatSize(sizeMb)}
                            </AppText>
                        </View>
                        {downloaded && (
                            <SquareButton
                                icon="trash-outline"
                                colour="coral"
                                label={t('packs.delete', { language: languageName(code) })}
                                onPress={() => setDoomed(code)}
                            />
                        )}
                    </View>
                    {!downloaded && <PackDownload code={code} />}
                </View>
            ))}
            <ActionButton label={t('packs.add')} icon="add" kind="outline" onPress={() => setPicking(true)} />
            <AppText variant="small" colour="ink-faint">
                {t('packs.shared')}
            </AppText>
            <LanguageSheet open={picking} title={t('packs.add')} value={null} onPick={setWanted} onClose={() => setPicking(false)} />
            {doomed && (
                <ConfirmSheet
                    open
                    destructive
                    title={t('packs.delete', { language: languageName(doomed) })}
                    message={t('packs.deleteDetail')}
                    confirmLabel={t('common:delete')}
                    onConfirm={() => remove(doomed)}
                    onClose={() => setDoomed(null)}
                />
            )}
        </Section>
    );
}
