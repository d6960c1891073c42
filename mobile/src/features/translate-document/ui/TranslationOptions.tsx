import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { ActionButton, AppText, ConfirmSheet, LanguageField, toastFault } from '@/shared/ui';

import type { LibraryDocument } from '@/entities/document';

import { canHaveGlossary } from '../model/choices';
import { changeLanguages, translatePages } from '../model/commands';
import { EngineSwitch } from './EngineSwitch';
import { GlossarySwitch } from './GlossarySwitch';

interface TranslationOptionsProps {
    document: LibraryDocument;
    /** Closes the sheet that holds these options. */
    onLeave: () => void;
}

/** A document's engine, glossary and languages, for a reader's options sheet. */
export function TranslationOptions({ document, onLeave }: TranslationOptionsProps): ReactElement {
    const { t } = useTranslation(['job', 'common', 'book']);
    const [source, setSource] = useState(document.sourceLang);
    const [target, setTarget] = useState(document.targetLang);
    const [asking, setAsking] = useState(false);
    const sourceLang = source ?? document.sourceLang;
    const changed = sourceLang !== document.sourceLang || target !== document.targetLang;
    const leaveFor = (command: Promise<void>): void => {
        onLeave();
        command.catch(toastFault);
    };
    const restart = (): void => leaveFor(changeLanguages(document, sourceLang, target));
    // One page is soon redone, while a book may have cost hours or a week's allowance.
    const losesWork = document.pageCount > 1 && document.progress > 0;
    return (
        <View className="gap-4">
            <EngineSwitch document={document} onLeave={onLeave} />
            {canHaveGlossary(document) && <GlossarySwitch document={document} onLeave={onLeave} />}
            {document.pageCount > 1 && document.progress < 1 && (
                <ActionButton
                    label={t(document.layout === 'fixed' ? 'translateAll' : 'book:translateBook')}
                    kind="outline"
                    onPress={() => leaveFor(translatePages(document))}
                />
            )}
            <LanguageField label={t('common:translateFrom')} value={sourceLang} onChange={setSource} />
            <LanguageField label={t('common:translateInto')} value={target} onChange={setTarget} />
            {(changed || document.progress > 0) && (
                <View className="gap-2">
                    <ActionButton
                        label={t(changed && document.progress === 0 ? 'applyLanguages' : 'translateAgain')}
                        kind={changed ? 'main' : 'outline'}
                        onPress={losesWork ? () => setAsking(true) : restart}
                    />
                    {document.progress > 0 && (
                        <AppText variant="small" colour="ink-faint">
                            {t('replacesTranslation')}
                        </AppText>
                    )}
                </View>
            )}
            <ConfirmSheet
                open={asking}
                destructive
                title={t('translateAgainTitle')}
                message={t('replacesTranslation')}
                confirmLabel={t('translateAgain')}
                onConfirm={restart}
                onClose={() => setAsking(false)}
            />
        </View>
    );
}
