import type { EngineChoice } from '@/shared/preferences';

import type { DocumentKind, LibraryDocument } from '@/entities/document';
import { allows, type Tier } from '@/entities/entitlement';

const KINDS_WITHOUT_GLOSSARY: DocumentKind[] = ['image', 'screen', 'comic'];

/** A document set to Online goes on locally when its plan ends. */
export function engineOf(document: LibraryDocument, tier: Tier): EngineChoice {
    return allows(tier, 'online') ? document.engine : 'local';
}

export function canHaveGlossary(document: LibraryDocument): boolean {
    return !KINDS_WITHOUT_GLOSSARY.includes(document.kind);
}

export function usesGlossary(document: LibraryDocument, tier: Tier): boolean {
    return document.glossaryEnabled && canHaveGlossary(document) && allows(tier, 'glossary') && engineOf(document, tier) === 'online';
}
