import { describe, expect, it } from 'vitest';

import { castOf, term } from './cast-of';

describe('Russian', () => {
    const text = `Вера Павловна открыла дверь. На пороге стоял Зотов с письмом из Москвы.
        — Это вам, — сказал он.
        — Спасибо, Глеб Ильич, — ответила Вера.
        — Не за что.
        Вечером она рассказала Зотову про Сашу. Саша пришла поздно.
        — Я устала, — сказала Саша.
        Глеб Ильич Зотов подал Мирандолине чай, и Мирандолина улыбнулась.
        — Верочка, сядь, — попросила Зотова.`;

    it('puts names in the nominative, and reads gender from endings and agreement', async () => {
        const { genders, aliases } = await castOf('ru', text);
        expect(genders).toEqual({ 'Глеб Ильич Зотов': 'male', 'Вера Павловна': 'female', Саша: 'female', Мирандолина: 'female', Зотова: 'female' });
        expect(aliases['Вера Павловна']).toEqual(['Вера', 'Верочка']);
    });

    it('follows dialogue that dashes set off', async () => {
        expect((await castOf('ru', text)).speakers).toEqual(['', 'Глеб Ильич Зотов', 'Вера Павловна', 'Глеб Ильич Зотов', '', 'Саша', '', 'Зотова']);
    });

    it('knows a character in an oblique case, and by a remembered rank', async () => {
        const known = [term('Зотов', { gender: 'male', epithets: ['князь'] })];
        const { originals, speakers } = await castOf('ru', 'Письмо отдали Зотову.\n— Наконец-то, — сказал князь.', { known });
        expect([originals, speakers[1]]).toEqual([['Зотов'], 'Зотов']);
    });
});

describe('Japanese', () => {
    it('strips honorifics, joins given and full names, and tells リン from リンゴ', async () => {
        const { genders, aliases, names, speakers } = await castOf(
            'ja',
            `佐藤健太が教室に入ってきた。
            「おれも東京へ行くぜ！」
            健太は笑って言った。
            妹のリンはリンゴを食べながら、テレビを見ていた。
            「あたしも行きたいわ」とリンが言った。
            エルザ嬢と早瀬さんは来なかった。`,
        );
        expect(genders).toEqual({ 佐藤健太: 'male', リン: 'female', エルザ: 'female', 早瀬: 'unknown' });
        expect(aliases.佐藤健太).toEqual(['健太']);
        expect(names.find(name => name.original === 'リン')?.count).toBe(2);
        expect(speakers).toEqual(['', '佐藤健太', '', '', 'リン', '']);
    });

    it('reads gender from how a character speaks', async () => {
        const { genders } = await castOf(
            'ja',
            `「僕は知らないよ」とノクトが言った。\n「嘘かしら」とミュゼが言った。\n「僕が嘘を？」とノクトが聞いた。\n「そうだわ」とミュゼが答えた。`,
        );
        expect(genders).toEqual({ ノクト: 'male', ミュゼ: 'female' });
    });

    it('takes no loanword or laughter for a name, however often it is a subject', async () => {
        expect((await castOf('ja', `${'ドアが開いた。スマホが鳴った。'.repeat(4)}\n「ハハハハ」`)).originals).toEqual([]);
    });

    it('presumes no man where the text speaks of a woman', async () => {
        const walk = 'ノクトは歩いた。'.repeat(10);
        expect((await castOf('ja', walk)).genders).toEqual({ ノクト: 'male' });
        expect((await castOf('ja', `${walk}\n雨が降った。その少女に傘はなかった。`)).genders).toEqual({ ノクト: 'unknown' });
    });
});

describe('Chinese', () => {
    it('finds names in modern prose', async () => {
        const { originals, aliases, genders, speakers } = await castOf(
            'zh',
            `林晚晴推开门，她看见陈默坐在窗边。
            陈默抬起头，他问：“你怎么还没走？”
            “等你。”
            “晚晴，回北京吧。”
            林晚晴愣了一下，她说：“好。”`,
        );
        expect(originals).toEqual(['林晚晴', '陈默']);
        expect(aliases.林晚晴).toEqual(['晚晴']);
        expect(genders.林晚晴).toBe('female');
        expect(speakers.slice(1)).toEqual(['陈默', '林晚晴', '陈默', '林晚晴']);
    });

    it('answers traditional text in its own characters, and keeps a couple apart', async () => {
        const { genders, speakers } = await castOf('zh-TW', `張國強問道：「你為什麼不說話？」\n劉太太笑道：「我累了。」\n劉先生說：「走吧。」`);
        expect(genders).toEqual({ 張國強: 'male', 劉太太: 'female', 劉先生: 'male' });
        expect(speakers).toEqual(['張國強', '劉太太', '劉先生']);
    });
});

describe('Korean', () => {
    it('strips particles and reads a tag in the next paragraph', async () => {
        const { genders, speakers } = await castOf(
            'ko',
            `서연은 하늘을 바라보았다. 그녀는 서울에서 온 편지를 들고 있었다.
            "무슨 일이야?"
            강도윤이 물었다.
            "아무것도 아니야, 오빠."
            "서연아, 거짓말하지 마."
            고양이가 울었다. 카르델 공작은 최 부인에게 검을 건넸다.`,
        );
        expect(genders).toEqual({ 서연: 'female', 강도윤: 'male', 카르델: 'male', '최 부인': 'female' });
        expect(speakers).toEqual(['', '강도윤', '', '서연', '강도윤', '']);
    });
});

describe('the languages with tables', () => {
    it.each([
        ['de', 'Der Regen fiel auf die Straße.\n»Wo ist er?«, fragte Jonas.\n»In Berlin«, sagte Frau Brandt.', 'Jonas', 'Frau Brandt'],
        ['nl', 'Het regende in Utrecht.\n‘Waar is hij?’ vroeg Pieter.\n‘Thuis,’ zei mevrouw Bakker.', 'Pieter', 'mevrouw Bakker'],
        ['fr', 'Juliette regardait Paris.\n— Tu viens ? demanda Julien.\n— Pas encore, répondit-elle, je travaille.', 'Julien', 'Juliette'],
        ['es', 'Llovía en Madrid.\n—¿Dónde está? —preguntó don Ernesto.\n—En el jardín —dijo Lucía—. Como siempre.', 'Ernesto', 'Lucía'],
        ['pt', 'Chovia em Lisboa.\n— Onde está? — perguntou o Pedro.\n— No jardim — disse Beatriz.', 'Pedro', 'Beatriz'],
        ['it', 'Pioveva a Roma.\n«Dov’è?» chiese il signor Rossi.\n«In giardino», disse Giulia.', 'signor Rossi', 'Giulia'],
        ['pl', 'Marta podała Piotrowi list.\n— Od kogo? — zapytał Piotr.\n— Nie wiem — odpowiedziała.', 'Piotr', 'Marta'],
        ['cs', 'Jana podala Petrovi dopis.\n„Od koho?“ zeptal se Petr.\n„Nevím,“ řekla Jana.', 'Petr', 'Jana'],
        ['uk', 'Оксана побачила Тараса.\n— Можна? — спитав Тарас.\n— Заходь, — сказала вона.', 'Тарас', 'Оксана'],
        ['tr', 'Mehmet\'in elinde bir mektup vardı.\n"Kimden?" diye sordu Mehmet.\n"Bilmiyorum," dedi Ayşe Hanım.', 'Mehmet', 'Ayşe'],
        ['id', 'Hujan turun di Jakarta.\n"Maaf," kata Pak Budi.\n"Kamu terlambat," jawab Siti.', 'Pak Budi', 'Siti'],
    ] as const)('%s', async (src, text, man, woman) => {
        const { genders, speakers } = await castOf(src, text);
        expect(genders).toEqual({ [man]: 'male', [woman]: 'female' });
        expect(speakers).toEqual(['', man, woman]);
    });
});
