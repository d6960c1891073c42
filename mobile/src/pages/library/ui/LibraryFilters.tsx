import { memo, type ReactElement, useState } from 'react';
import { ScrollView, View } from 'react-native';
import type { LanguageCode } from '@facing/contract';
import { useTranslation } from 'react-i18next';

import { languageName } from '@/shared/i18n';
import { ActionButton, AppText, PillGroup, SearchBox, Sheet, SquareButton, TextPlace, Touchable } from '@/shared/ui';

import { type Filters, PERIODS, SHELVES } from '../model/library';

interface LibraryFiltersProps {
    filters: Filters;
    languages: LanguageCode[];
    onChange: (change: Partial<Filters>) => void;
}

export const LibraryFilters = memo(function LibraryFilters({ filters, languages, onChange }: LibraryFiltersProps): ReactElement {
    const { t } = useTranslation('library');
    const [open, setOpen] = useState(false);
    const narrowed = filters.language !== null || filters.period !== 'any';
    return (
        <View className="gap-3 px-4 pb-3">
            <View className="-mr-4 border-b border-line sm:mr-0">
                <TextPlace place="frame">
                    <ScrollView horizontal showsHorizontalScrollIndicator={false} role="tablist" aria-label={t('filter.type')}>
                        {(Object.keys(SHELVES) as Filters['shelf'][]).map(shelf => (
                            <Touchable
                                key={shelf}
                                role="tab"
                                aria-selected={shelf === filters.shelf}
                                onPress={() => onChange({ shelf })}
                                className={`min-w-target items-center justify-center border-b-2 px-1.5 sm:px-4 ${shelf === filters.shelf ? 'border-lime-ink' : 'border-transparent'}`}
                            >
                                <AppText variant="choice" colour={shelf === filters.shelf ? 'lime-ink' : 'ink-faint'}>
                                    {t(`shelf.${shelf}`)}
                                </AppText>
                            </Touchable>
                        ))}
                    </ScrollView>
                </TextPlace>
            </View>
            <View className="flex-row items-center gap-2">
                <View className="flex-1">
                    <SearchBox label={t('search')} value={filters.text} onChange={text => onChange({ text })} />
                </View>
                <SquareButton
                    icon={narrowed ? 'funnel' : 'funnel-outline'}
                    colour={narrowed ? 'lime-ink' : 'ink'}
                    label={t('filter.title')}
                    onPress={() => setOpen(true)}
                />
            </View>
            <Sheet open={open} title={t('filter.title')} onClose={() => setOpen(false)}>
                <PillGroup<LanguageCode | null>
                    label={t('filter.language')}
                    value={filters.language}
                    onChange={language => onChange({ language })}
                    pills={[{ value: null, label: t('filter.anyLanguage') }, ...languages.map(value => ({ value, label: languageName(value) }))]}
                />
                <PillGroup
                    label={t('filter.opened')}
                    value={filters.period}
                    onChange={period => onChange({ period })}
                    pills={(Object.keys(PERIODS) as Filters['period'][]).map(value => ({ value, label: t(`period.${value}`) }))}
                />
                <ActionButton label={t('filter.show')} onPress={() => setOpen(false)} />
            </Sheet>
        </View>
    );
});
