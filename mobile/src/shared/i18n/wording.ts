import { type FaultRecord, recordFault } from '@facing/contract';

import { i18n, RESOURCES } from './setup';

type NamedLanguage = keyof typeof RESOURCES.en.common.language;

const MINUTE_MS = 60_000;
const MB_IN_GB = 1_000;

const isNamed = (code: unknown): code is NamedLanguage => typeof code === 'string' && code in RESOURCES.en.common.language;

export function languageName(code: string): string {
    return isNamed(code) ? i18n.t(`language.${code}`) : code;
}

export function wordFault({ code, message, details }: FaultRecord): string {
    const language = isNamed(details.language) ? languageName(details.language) : undefined;
    const values: Record<string, unknown> = { ...details, language, cause: message };
    return i18n.t(`faults:${code}`, { replace: values, ...(language ? {} : ({ context: 'unnamed' } as object)) });
}

export function describeFault(error: unknown): string {
    return wordFault(recordFault(error));
}

export function formatSize(megabytes: number): string {
    const large = megabytes >= MB_IN_GB;
    const amount = large ? megabytes / MB_IN_GB : Math.ceil(megabytes);
    return `${amount.toLocaleString(i18n.language, { maximumFractionDigits: 1 })} ${large ? 'GB' : 'MB'}`;
}

export function formatDate(time: number | string): string {
    return new Date(time).toLocaleDateString(i18n.language, { day: 'numeric', month: 'short', year: 'numeric' });
}

/** In the largest unit that fits, such as "6 days", "5 h" or "12 min". */
export function formatSpan(ms: number): string {
    const minutes = Math.max(1, Math.round(ms / MINUTE_MS));
    const hours = Math.round(minutes / 60);
    if (minutes < 90) return i18n.t('span.minutes', { count: minutes });
    return hours < 36 ? i18n.t('span.hours', { count: hours }) : i18n.t('span.days', { count: Math.round(hours / 24) });
}
