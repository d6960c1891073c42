import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { formsOf } from '@facing/contract/names';
import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';

import { AppText, LinkRow, SearchBox } from '@/shared/ui';

import { foldText } from '@/entities/document';
import type { GlossaryEntry } from '@/entities/glossary';

export function EntryList({ entries, onPick }: { entries: GlossaryEntry[]; onPick: (entry: GlossaryEntry) => void }): ReactElement {
    const { t } = useTranslation('glossary');
    const [text, setText] = useState('');
    const query = foldText(text);
    const shown = entries.filter(entry => [...formsOf(entry), entry.customSpelling ?? ''].some(form => foldText(form).includes(query)));

    function row({ item }: { item: GlossaryEntry }): ReactElement {
        const facts = [
            t(`gender.${item.gender}`),
            item.count > 0 && t('mentions', { count: item.count }),
            item.aliases.length > 0 && t('alsoCalled', { forms: item.aliases.join(', ') }),
        ];
        const title = item.spelling === 'custom' ? `${item.original} → ${item.customSpelling}` : item.original;
        return (
            <View className="px-4 pb-2">
                <LinkRow title={title} detail={facts.filter(Boolean).join(' · ')} onPress={() => onPick(item)} />
            </View>
        );
    }

    return (
        <>
            <View className="px-4 pb-3">
                <SearchBox label={t('search')} value={text} onChange={setText} />
            </View>
            <FlashList
                data={shown}
                keyExtractor={entry => String(entry.id)}
                renderItem={row}
                keyboardShouldPersistTaps="handled"
                maintainVisibleContentPosition={{ disabled: true }}
                ListEmptyComponent={
                    <AppText colour="ink-faint" centred>
                        {t('noMatch')}
                    </AppText>
                }
            />
        </>
    );
}
