import { describe, expect, it } from 'vitest';

import { transliterate } from '../transliteration';
import { castOf, term } from './cast-of';

describe('gender', () => {
    it.each([
        ['en', '"Wait," said Taylor.', 'Taylor'],
        ['de', '»Warte«, sagte Kim.', 'Kim'],
        ['fr', '— Attends, dit Dominique.', 'Dominique'],
        ['ko', '"기다려." 서윤이 말했다. 서윤은 웃었다.', '서윤'],
        ['ko', '"기다려." 윤지우가 말했다.', '윤지우'],
    ] as const)('is not taken from a name that both sexes bear (%s)', async (src, text, name) => {
        expect((await castOf(src, text)).genders).toEqual({ [name]: 'unknown' });
    });

    it('follows what somebody is, and not whom they are with', async () => {
        const { genders } = await castOf('en', '"Hello," said Tavrin. Tavrin was my sister.\n"Hello," said Olvek. Olvek was with my sister.');
        expect(genders).toEqual({ Tavrin: 'female', Olvek: 'unknown' });
    });

    it('follows a possessive that opens the next sentence', async () => {
        expect((await castOf('en', '"No," said Tavrin.\nTavrin stopped. Her hands shook.\nTavrin waited. Her tea was cold.')).genders).toEqual({
            Tavrin: 'female',
        });
    });

    it('follows the verb of a Russian speech tag', async () => {
        expect((await castOf('ru', '— Иду, — сказал Женя.\n— Жду, — ответила Саша.')).genders).toEqual({ Женя: 'male', Саша: 'female' });
    });

    it('is that of a usual name, whatever case it stands in and whoever acts next', async () => {
        expect((await castOf('ru', 'Он сидел с Анной. Он поклонился Анне. Он пошёл к Ирине и к Дарье. Он любил Дарью.')).genders).toEqual({
            Анна: 'female',
            Ирина: 'female',
            Дарья: 'female',
        });
    });

    it('is a woman’s for a woman’s surname that is called out', async () => {
        expect((await castOf('ru', '— Иванова, к доске! — сказал учитель.\nИванова встала.')).genders).toEqual({ Иванова: 'female' });
    });

    it('is male for a name that declines as a man’s', async () => {
        expect((await castOf('ru', '— Иду, — говорит Таврек.\nПисьмо отдали Тавреку. Все говорили с Тавреком.')).genders).toEqual({ Таврек: 'male' });
    });

    it('is not that of a relative whom the name owns', async () => {
        const { genders } = await castOf(
            'ru',
            'Мать Артёма ушла. Брат Алины спал. Сестра Руслана пела. Пришла тётя Валентина.\nАртём, Руслан и Алина молчали.',
        );
        expect(genders).toEqual({ Артём: 'male', Алина: 'female', Руслан: 'male', Валентина: 'female' });
    });
});

describe('rows', () => {
    it('finds a name that the dictionary lacks by its speech tag', async () => {
        expect((await castOf('ja', '「おはよう」と陽菜が言った。陽菜は頷いた。')).originals).toEqual(['陽菜']);
    });

    it('finds a name in kana by the words that give it', async () => {
        expect((await castOf('ja', '「待って」と、すずねと呼ばれた女の子が叫んだ。すずねは走った。')).originals).toEqual(['すずね']);
    });

    it('gathers a Russian calling form under the name', async () => {
        expect((await castOf('ru', '— Ну, Даш, иди.\n— Стой, Даш, куда ты?\nДаша ушла.')).aliases).toEqual({ Даша: ['Даш'] });
    });

    it('parts neighbours that stand in different cases', async () => {
        expect((await castOf('ru', 'Зотов ждал. Письмо принёс Зотову Глеб. Глеб устал.')).aliases).toEqual({ Зотов: [], Глеб: [] });
        expect((await castOf('en', 'In Paris Nora slept badly. In London Nora slept well.')).names[0].aliases).not.toContain('London Nora');
    });

    it('puts a woman’s unlisted name into the nominative beside her patronymic', async () => {
        const { originals } = await castOf('ru', 'Он писал Эвелине Львовне. Ответа от Эвелины Львовны не было. Он ждал Эвелину Львовну.');
        expect(originals).toEqual(['Эвелина Львовна']);
    });

    it('takes no French word of a Russian novel for a name', async () => {
        const text = '— Ah, bonjour, — сказала Нина. — Chère Ольга Ильинична, это вы? Le temps est beau. Voilà Le Havre et la mer.';
        expect((await castOf('ru', text)).originals).toEqual(['Нина', 'Ольга Ильинична']);
    });

    it('keeps a namesake apart from somebody who is absent from the chapter', async () => {
        expect((await castOf('ru', '— Иду, — сказала Нина.', { known: [term('Нина Львовна')] })).originals).toEqual(['Нина']);
        expect((await castOf('ru', 'Нина Львовна встала.\n— Иду, — сказала Нина.', { known: [term('Нина Львовна')] })).originals).toEqual(['Нина Львовна']);
    });

    it('takes a foreign rank after a title for no name', async () => {
        expect((await castOf('en', '"Good day, Monsieur le Baron," said Nora.')).originals).toEqual(['Nora']);
    });

    it('reads a German possessive, and leaves a name that ends in s', async () => {
        expect((await castOf('de', 'Lena lachte. Lenas Handy summte. Andrea und Andreas Weber kamen.')).originals).toEqual(['Andrea', 'Andreas Weber', 'Lena']);
    });

    it('knows Spanish nicknames', async () => {
        expect((await castOf('es', '—Hola, Paco —dijo Lucía.\n—Hola —respondió Francisco.')).aliases).toEqual({ Lucía: [], Paco: ['Francisco'] });
    });

    it('joins Japanese names that the dictionary lacks', async () => {
        const { aliases } = await castOf('ja', '佐倉陽菜は窓を見た。\n「帰ろう」と陽菜は言った。\n一ノ瀬蓮が来た。\n「遅いよ、蓮くん」');
        expect(aliases).toEqual({ 佐倉陽菜: ['陽菜'], 一ノ瀬蓮: ['蓮'] });
    });

    it('takes no Japanese word for a post for a name', async () => {
        expect((await castOf('ja', '「走れ」と担任さんが言った。\n'.repeat(4))).originals).toEqual([]);
    });
});

describe('speakers', () => {
    it('keeps a narrator who thinks to herself by name', async () => {
        const known = [term('Nora', { epithets: ['I'] })];
        const { names, speakers } = await castOf('en', 'Now, Nora, thought I, be brave. Well, Nora, said I, go.\n"Here," I said.', { known });
        expect([names[0].epithets, speakers[1]]).toEqual([['I'], 'Nora']);
    });

    it('finds no narrator in a dash inside Russian speech', async () => {
        const { names } = await castOf('ru', '— Послушай, Нина, что вышло, — сказал Глеб.\n— Он такое сказал, — я повторить боюсь, — и ушёл.');
        expect(names.flatMap(name => name.epithets)).not.toContain('I');
    });

    it('keeps turns across a paragraph that only tags a line', async () => {
        const text = '서연이 들어왔다.\n"늦었네."\n민수가 말했다. 그는 피곤해 보였다.\n"미안해."';
        expect((await castOf('ko', text)).speakers).toEqual(['', '민수', '', '서연']);
    });

    it('hands the line over after a Korean change of subject', async () => {
        expect((await castOf('ko', '서연은 앉아 있었다.\n민수가 까닭을 물으니까,\n"나도 몰라."')).speakers[2]).toBe('서연');
    });
});

describe('suggestions', () => {
    it.each([
        ['ja', '颯太', 'Sota'],
        ['ja', '陽菜', 'Hina'],
        ['ja', '御菊', 'Okiku'],
        ['ja', '甚兵衛', 'Jinbee'],
        ['ja', 'ティファ', 'Tifa'],
        ['zh', '阿凯', 'A Kai'],
        ['zh', '李教授', 'Professor Li'],
        ['ko', '정 교수', 'Professor Jung'],
    ] as const)('%s %s is %s', async (src, name, spelling) => {
        expect(await transliterate(name, src, 'en')).toBe(spelling);
    });
});
