import { describe, expect, it } from 'vitest';

import { castOf, term } from './cast-of';

const speakersOf = async (...args: Parameters<typeof castOf>) => (await castOf(...args)).speakers;

describe('who speaks', () => {
    it.each([
        ['straight', '"', '"'],
        ['curly', '“', '”'],
        ['single', '‘', '’'],
        ['straight single', "'", "'"],
    ])('takes turns after two tags, in %s quotes', async (_, open, close) => {
        const text = `<You're late,> said Nora.\n<The boys' bus broke down,> Felix told her.\n<Again?>\n<Again.>\nThe kettle boiled.`;
        expect(await speakersOf('en', text.replaceAll('<', open).replaceAll('>', close))).toEqual(['Nora', 'Felix', 'Nora', 'Felix', '']);
    });

    it('lets a later tag settle the lines before it', async () => {
        const text = `Nora and Felix sat down.\n"Tea?"\n"Please."\n"Milk?" asked Felix.\n"No," said Nora.`;
        expect(await speakersOf('en', text)).toEqual(['', 'Felix', 'Nora', 'Felix', 'Nora']);
    });

    it('reads a tag whose verb has two words', async () => {
        const text = `"Tea?" asked Felix.\n"Please," said Clara.\n"Me too," put in Nora.`;
        expect((await speakersOf('en', text))[2]).toBe('Nora');
    });

    it('reads a tag that dashes set off inside quotation marks', async () => {
        expect(await speakersOf('ru', 'Нина и Глеб ждали. Нина зевнула.\n«Поздно, — подумал Глеб, — пора домой».')).toEqual(['', 'Глеб']);
    });

    it('gives a line to the owner of a voice', async () => {
        expect((await speakersOf('ru', 'Нина и Глеб ждали. Нина зевнула.\n— Пора, — раздался голос Глеба.'))[1]).toBe('Глеб');
    });

    it('tells speakers apart by how polite they are', async () => {
        const tagged = '— Ты где был? — спросил Глеб.\n— Дома-с, сударь, — ответил Степан.\n'.repeat(3);
        const after = async (line: string) => (await speakersOf('ru', `${tagged}Прошёл час. Стемнело. Пошёл дождь. Ветер стих.\n${line}`)).at(-1);
        expect([await after('— Ты спишь?'), await after('— Свечу принести-с?')]).toEqual(['Глеб', 'Степан']);
    });

    it('gives the reply to whoever was addressed', async () => {
        const text = `"I am off," said Clara.\n"Where is the key, Felix?" asked Nora.\n"Under the mat."`;
        expect((await speakersOf('en', text))[2]).toBe('Felix');
    });

    it('reads a pronoun in a tag by gender', async () => {
        expect(await speakersOf('en', `Felix met Nora at the gate.\n"Cold," she said.\n"Very," he said.`)).toEqual(['', 'Nora', 'Felix']);
    });

    it('reads an action beside the line', async () => {
        expect(await speakersOf('en', `Nora shrugged. "Maybe."\n"Maybe?" Felix put down his cup.`)).toEqual(['Nora', 'Felix']);
    });

    it('follows a speech over several paragraphs', async () => {
        const text = `"Tell me," said Nora.\nFelix began. "It was winter.\n"We had no coal.\n"So we left."\n"Poor you."`;
        expect(await speakersOf('en', text)).toEqual(['Nora', 'Felix', 'Felix', 'Felix', 'Nora']);
    });

    it('takes a quoted title for no speech', async () => {
        expect(await speakersOf('en', 'Nora read "The Tide" twice that week.')).toEqual(['']);
    });

    it('credits a line to whoever gives their name in it', async () => {
        expect((await speakersOf('en', `"Who is there?" asked Nora.\n"My name is Torvane."`))[1]).toBe('Torvane');
    });

    it('uses the passages before', async () => {
        const context = ['"Tea?" asked Felix.', '"Please," said Nora.'];
        expect(await speakersOf('en', '"Milk?"\n"No."', { context })).toEqual(['Felix', 'Nora']);
    });

    it('joins a name that is only spoken to whoever answers to it', async () => {
        const text = `"Sit down, Felix," said Nora.\n"No," said Mr. Ostler.\n"Please, Felix," said Nora.\n"Very well," said Mr. Ostler.`;
        expect((await castOf('en', text)).aliases).toEqual({ 'Mr. Ostler': ['Felix'], Nora: [] });
    });
});

describe('a first-person narrator', () => {
    it('is who the others address', async () => {
        const { speakers, names } = await castOf('en', `"Morning, Clara," said Felix.\n"You look awful," I said.\n"Thanks."\n"Sit down."`);
        expect(speakers).toEqual(['Felix', 'Clara', 'Felix', 'Clara']);
        expect(names.find(name => name.original === 'Clara')?.epithets).toEqual(['I']);
    });

    it('may give her own name', async () => {
        expect(await speakersOf('en', `My name is Clara Quill, and I hate mornings.\n"Go away," I said.`)).toEqual(['', 'Clara Quill']);
    });

    it('is nobody whom an earlier chapter named in the third person', async () => {
        const [nora] = (await castOf('en', `Nora came in.\n"Sit," I said.`)).names;
        const known = [term('Nora', { epithets: nora.epithets })];
        expect(await speakersOf('en', `"Come here, Nora," said Felix.\n"She is out," I said.`, { known })).toEqual(['Felix', '']);
    });

    it('is remembered in a chapter that does not name her', async () => {
        const known = [term('Clara', { epithets: ['I'] }), term('Felix')];
        expect(await speakersOf('en', `"Well?" said Felix.\n"Nothing," I said.`, { known })).toEqual(['Felix', 'Clara']);
    });
});
