/** The form in which text is searched: one case, one width, plain apostrophes and single spaces. */
export function foldText(text: string): string {
    return text.normalize('NFKC').toLowerCase().replace(/ё/g, 'е').replace(/[‘’]/g, "'").replace(/\s+/g, ' ').trim();
}
