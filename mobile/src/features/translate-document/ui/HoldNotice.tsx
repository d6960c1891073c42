import { type ReactElement, useCallback, useState } from 'react';
import { useNetworkState } from 'expo-network';
import { router, useFocusEffect } from 'expo-router';
import { type FaultRecord, languageOfTag } from '@facing/contract';
import { useTranslation } from 'react-i18next';

import { languageName, wordFault } from '@/shared/i18n';
import { openPlans, ROUTES } from '@/shared/routes';
import { LanguageSheet, Notice, type NoticeAction, toastFault } from '@/shared/ui';

import type { LibraryDocument } from '@/entities/document';
import { PackDownload } from '@/entities/language-pack';

import { cancelJob, changeEngine, changeLanguages, resumeJob } from '../model/commands';

/** A review opens by itself once. After Back, the notice's button opens it. */
const openedReviews = new WeakSet<FaultRecord>();

/** Says why a document's work waits, and offers what gets it going. */
export function HoldNotice({ document, fault }: { document: LibraryDocument; fault: FaultRecord }): ReactElement {
    const { t } = useTranslation(['job', 'common']);
    const offline = useNetworkState().isConnected === false;
    const [picking, setPicking] = useState<'source' | 'target' | null>(null);
    const { id, sourceLang, targetLang } = document;

    useFocusEffect(
        useCallback(() => {
            if (fault.code !== 'REVIEW_NEEDED' || openedReviews.has(fault)) return;
            openedReviews.add(fault);
            router.push(ROUTES.review(id));
        }, [fault, id]),
    );

    const act = (label: string, command: () => Promise<void>): NoticeAction => ({ label, onPress: () => void command().catch(toastFault) });
    const plans = { label: t('common:plans'), onPress: openPlans };
    const local = act(t('useLocal'), () => changeEngine(document, { engine: 'local' }));
    const retry = act(t('common:retry'), () => resumeJob(id));
    const pickSource = { label: t('chooseSource'), onPress: () => setPicking('source') };
    const pack = languageOfTag(String(fault.details.language ?? sourceLang));

    function notice(): ReactElement {
        const message = wordFault(fault);
        switch (fault.code) {
            case 'PACK_MISSING':
            case 'PACK_DAMAGED':
                if (!pack) return <Notice icon="language" message={offline ? message : t('whichLanguage')} detail={t('packFollows')} actions={[pickSource]} />;
                if (offline) return <Notice icon="cloud-offline-outline" message={wordFault({ ...fault, details: { language: pack } })} />;
                return (
                    <Notice icon="download-outline" message={fault.code === 'PACK_DAMAGED' ? message : t('packNeeded', { language: languageName(pack) })}>
                        <PackDownload code={pack} />
                    </Notice>
                );
            case 'LANGUAGE_UNKNOWN':
                return <Notice icon="language" message={message} detail={t('notListed')} actions={[pickSource]} />;
            case 'LANGUAGE_UNSUPPORTED':
                return <Notice icon="language" message={message} actions={[pickSource]} />;
            case 'SAME_LANGUAGE':
                return <Notice icon="language" message={message} actions={[{ label: t('chooseTarget'), onPress: () => setPicking('target') }, pickSource]} />;
            case 'REVIEW_NEEDED': {
                const review = { label: t('review'), onPress: () => router.push(ROUTES.review(id)) };
                return <Notice icon="people-outline" message={message} actions={[review, act(t('common:cancel'), () => cancelJob(document))]} />;
            }
            case 'DAILY_LIMIT':
                return <Notice icon="lock-closed" message={message} actions={[plans]} />;
            case 'ALLOWANCE_EMPTY':
            case 'PROOF_REFUSED':
                return <Notice icon="cloud-outline" message={message} actions={[local, plans]} />;
            default:
                return <Notice failure message={message} actions={document.engine === 'online' ? [retry, local] : [retry]} />;
        }
    }

    return (
        <>
            {notice()}
            <LanguageSheet
                open={picking !== null}
                title={t(picking === 'target' ? 'common:translateInto' : 'common:translateFrom')}
                value={picking === 'target' ? targetLang : sourceLang}
                onPick={code =>
                    void (picking === 'target' ? changeLanguages(document, sourceLang, code) : changeLanguages(document, code, targetLang)).catch(toastFault)
                }
                onClose={() => setPicking(null)}
            />
        </>
    );
}
