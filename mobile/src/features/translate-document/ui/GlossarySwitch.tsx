import { View } from 'react-native';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ROUTES } from '@/shared/routes';
import { LinkRow, SwitchRow, toastFault } from '@/shared/ui';

import type { LibraryDocument } from '@/entities/document';
import { allows, useTier } from '@/entities/entitlement';
import { useGlossary } from '@/entities/glossary';

import { engineOf, usesGlossary } from '../model/choices';
import { changeEngine } from '../model/commands';

export function GlossarySwitch({ document, onLeave }: { document: LibraryDocument; onLeave: () => void }): ReactElement {
    const { t } = useTranslation('job');
    const tier = useTier();
    const count = useGlossary(document.id)?.entries.length ?? 0;
    const obstacle = !allows(tier, 'glossary') ? t('glossary.needsPro') : engineOf(document, tier) === 'local' ? t('glossary.needsOnline') : null;
    const active = usesGlossary(document, tier);
    const openNames = (): void => {
        onLeave();
        router.push(ROUTES.glossary(document.id));
    };
    return (
        <View className="gap-2">
            <SwitchRow
                title={t('glossary.label')}
                detail={obstacle ?? t('glossary.hint')}
                value={active}
                disabled={obstacle !== null}
                onChange={glossaryEnabled => void changeEngine(document, { glossaryEnabled }).catch(toastFault)}
            />
            {(active || count > 0) && <LinkRow icon="people-outline" title={t('glossary.edit')} detail={t('glossary.names', { count })} onPress={openNames} />}
        </View>
    );
}
