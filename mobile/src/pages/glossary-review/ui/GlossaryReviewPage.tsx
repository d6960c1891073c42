import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { goBack } from '@/shared/routes';
import { GoneView } from '@/shared/ui';

import { chapterTitle, useChapters, useDocument } from '@/entities/document';
import { useGlossary } from '@/entities/glossary';
import { GlossaryReview } from '@/features/edit-glossary';
import { resumeJob } from '@/features/translate-document';

export function GlossaryReviewPage(): ReactElement | null {
    const { id } = useLocalSearchParams<{ id: string }>();
    const document = useDocument(id);
    const glossary = useGlossary(id);
    const waiting = useChapters(id)?.find(chapter => chapter.status === 'reviewing');
    if (document === null) return <GoneView />;
    if (!document || !glossary) return null;

    async function carryOn(): Promise<void> {
        goBack();
        await resumeJob(id);
    }

    return (
        <GlossaryReview
            documentId={id}
            label={waiting ? chapterTitle(waiting) : document.title}
            entries={glossary.entries.filter(entry => !entry.reviewed)}
            onReviewed={carryOn}
        />
    );
}
