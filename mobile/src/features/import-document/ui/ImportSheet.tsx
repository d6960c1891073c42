import { type ReactElement, useState } from 'react';
import { Linking, Platform, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import type { IconName } from '@/shared/theme';
import { LinkRow, Notice, Sheet } from '@/shared/ui';

import { pickFrom, type Source } from '../api/pickers';
import { importAndOpen, reportImportFailure } from '../model/importing';

const ICONS: Record<Source, IconName> = { camera: 'camera-outline', photos: 'images-outline', files: 'folder-open-outline', paste: 'clipboard-outline' };

export function ImportSheet({ open, onClose }: { open: boolean; onClose: () => void }): ReactElement {
    const { t } = useTranslation(['library', 'common']);
    const [problem, setProblem] = useState<Source | 'empty' | null>(null);

    function close(): void {
        setProblem(null);
        onClose();
    }

    async function pick(source: Source): Promise<void> {
        try {
            const picked = await pickFrom(source);
            if (picked === 'denied') return setProblem(source);
            if (picked.length === 0) return setProblem(source === 'paste' ? 'empty' : null);
            close();
            await importAndOpen(picked);
        } catch (error) {
            close();
            reportImportFailure(t(`import.${source}.title`), error);
        }
    }

    const settings = Platform.OS === 'web' ? [] : [{ label: t('common:settings'), onPress: () => void Linking.openSettings() }];
    return (
        <Sheet open={open} title={t('import.title')} onClose={close}>
            {problem === 'empty' && <Notice message={t('import.emptyClipboard')} />}
            {problem && problem !== 'empty' && <Notice failure message={t(`import.${problem}.denied`)} actions={settings} />}
            <View className="gap-2">
                {(Object.keys(ICONS) as Source[]).map(source => (
                    <LinkRow
                        key={source}
                        icon={ICONS[source]}
                        title={t(`import.${source}.title`)}
                        detail={t(`import.${source}.detail`)}
                        onPress={() => void pick(source)}
                    />
                ))}
            </View>
        </Sheet>
    );
}
