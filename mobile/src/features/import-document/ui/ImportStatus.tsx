import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton, AppText, Notice, ProgressLine, Sheet, TextField } from '@/shared/ui';

import { useImporting } from '../model/importing';

function PasswordForm({ wasWrong, answer }: { wasWrong: boolean; answer: (password: string) => void }): ReactElement {
    const { t } = useTranslation(['library', 'faults']);
    const [password, setPassword] = useState('');
    return (
        <>
            <AppText colour="ink-soft">{t('faults:PASSWORD_NEEDED')}</AppText>
            <TextField
                label={t('import.password')}
                value={password}
                onChangeText={setPassword}
                onSubmitEditing={() => answer(password)}
                error={wasWrong ? t('faults:PASSWORD_WRONG') : undefined}
                secureTextEntry
                autoCapitalize="none"
                autoFocus
            />
            <ActionButton label={t('import.unlock')} onPress={() => answer(password)} />
        </>
    );
}

/** Mounted once, over every screen, since files also arrive from other apps. */
export function ImportStatus(): ReactElement | null {
    const { t } = useTranslation(['library', 'faults', 'common']);
    const { running, question, failures } = useImporting();
    const dismiss = (): void => useImporting.setState({ failures: [] });

    if (running) {
        return (
            <Sheet open title={running.title} onClose={() => (question ? question.answer(null) : running.cancel())}>
                {question ? (
                    <PasswordForm {...question} />
                ) : (
                    <>
                        <AppText colour="ink-soft">{t('import.opening')}</AppText>
                        <ProgressLine fraction={running.fraction} label={t('import.opening')} />
                    </>
                )}
            </Sheet>
        );
    }
    return (
        <Sheet open={failures.length > 0} title={t('faults:cannotOpen')} onClose={dismiss}>
            {failures.map(({ title, message }, index) => (
                <Notice key={index} failure message={message} detail={title} />
            ))}
            <ActionButton label={t('import.understood')} kind="outline" onPress={dismiss} />
        </Sheet>
    );
}
