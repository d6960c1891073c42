import { type Archive, type Entry, type Parts, repack, resolveLink } from '../archive';
import { type Book, oneLine, type Rewriting } from '../flowing';
import { checkMarkupSize, readXml, Scanner, translateEchoes, translateSlots, translationsByText } from '../markup';
import { child, childrenNamed, serializeXml, textOf, type XmlElement, type XmlFile } from '../xml';

export const CONTENT_TYPES_PATH = '[Content_Types].xml';

export interface Relation {
    id: string;
    /** The last word of the relationship's type, which is the same in strict and transitional files. */
    type: string;
    entry: Entry;
}

export interface Part {
    entry: Entry;
    root: XmlElement;
    relations: Relation[];
}

export interface Scanned extends Pick<Book, 'kind' | 'chapters'> {
    /** The format's own changes to each part, once the translations are in. */
    finish(root: XmlElement, rewriting: Rewriting): void;
}

export function related({ relations }: Pick<Part, 'relations'>, ...types: string[]): Entry[] {
    return types.flatMap(type => relations.filter(relation => relation.type === type).map(relation => relation.entry));
}

export function relatedById({ relations }: Part, id: string | undefined): Entry | undefined {
    return relations.find(relation => relation.id === id)?.entry;
}

/** The parts of a docx or pptx that have been read, and the passages found in them. */
export class OfficePackage {
    readonly scanner = new Scanner();
    /** Text that the file holds a second time, for programs that cannot draw the first. */
    readonly echoes = new Scanner();
    private readonly files = new Map<Entry, XmlFile>();
    private markupBytes = 0;

    constructor(readonly archive: Archive) {}

    /** With "" as the path, the package's own. */
    async relationsOf(path: string): Promise<Relation[]> {
        const list = this.archive.find(path.replace(/[^/]*$/, name => `_rels/${name}.rels`));
        if (!list) return [];
        return childrenNamed(await this.rootOf(list), 'Relationship').flatMap(({ attributes: { Id, Type = '', Target = '', TargetMode } }) => {
            const entry = TargetMode !== 'External' && this.archive.find(resolveLink(path, Target)?.path ?? '');
            return entry ? { id: Id, type: Type.slice(Type.lastIndexOf('/') + 1), entry } : [];
        });
    }

    async part(entry: Entry): Promise<Part> {
        return { entry, root: await this.rootOf(entry), relations: await this.relationsOf(entry.name) };
    }

    /** The parts that have not been read yet, so that one which several others refer to is scanned once. */
    async newParts(entries: Entry[]): Promise<Part[]> {
        const parts: Part[] = [];
        for (const entry of entries) if (!this.files.has(entry)) parts.push(await this.part(entry));
        return parts;
    }

    roots(): XmlElement[] {
        return [...this.files.values()].map(file => file.root);
    }

    private async coreProperties(): Promise<XmlElement | undefined> {
        const [entry] = related({ relations: await this.relationsOf('') }, 'core-properties');
        return entry && this.rootOf(entry);
    }

    /** PowerPoint puts its own name into a presentation that was given no title. */
    async title(): Promise<string | null> {
        const title = oneLine(textOf(child(await this.coreProperties(), 'title')));
        return title && !title.includes('PowerPoint') ? title : null;
    }

    async rewrite(rewriting: Rewriting, { finish }: Scanned): Promise<Uint8Array> {
        const { slots } = this.scanner;
        translateSlots(slots, rewriting);
        translateEchoes(
            this.echoes.slots,
            translationsByText(
                slots.map(slot => slot.passage),
                rewriting,
            ),
            rewriting,
        );
        const language = child(await this.coreProperties(), 'language');
        if (language) language.children = [rewriting.targetLang];
        const parts: Parts = new Map();
        for (const [{ name }, file] of this.files) {
            if (name.endsWith('.rels')) continue;
            finish(file.root, rewriting);
            parts.set(name, serializeXml(file));
        }
        return repack(this.archive, parts);
    }

    private async rootOf(entry: Entry): Promise<XmlElement> {
        const known = this.files.get(entry);
        if (known) return known.root;
        this.markupBytes += entry.size;
        checkMarkupSize(this.markupBytes);
        const file = await readXml(this.archive, entry);
        this.files.set(entry, file);
        return file.root;
    }
}
