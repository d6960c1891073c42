import { type ReactElement, useState } from 'react';
import type { LanguageCode } from '@facing/contract';
import { useTranslation } from 'react-i18next';

import { languageName } from '../i18n';
import { LanguageSheet } from './LanguageSheet';
import { LinkRow } from './LinkRow';
import { Section } from './Section';

interface LanguageFieldProps {
    label: string;
    value: LanguageCode | null;
    onChange: (language: LanguageCode) => void;
}

export function LanguageField({ label, value, onChange }: LanguageFieldProps): ReactElement {
    const { t } = useTranslation();
    const [open, setOpen] = useState(false);
    return (
        <Section label={label}>
            <LinkRow icon="language" title={value ? languageName(value) : t('chooseLanguage')} trailingIcon="chevron-down" onPress={() => setOpen(true)} />
            <LanguageSheet open={open} title={label} value={value} onPick={onChange} onClose={() => setOpen(false)} />
        </Section>
    );
}
