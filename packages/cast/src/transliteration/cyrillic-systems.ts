import { capitalize, pairsOf } from '../core/collections';
import { replacerOf } from './writers';

const polivanov =
    replacerOf(`sha:ся shi:си shu:сю sho:сё she:се cha:тя chi:ти chu:тю cho:тё che:те ja:дзя ji:дзи ju:дзю jo:дзё je:дзе ts:ц ya:я yu:ю yo:ё ai:ай ei:эй
    a:а i:и u:у e:э o:о k:к g:г s:с z:дз t:т d:д n:н h:х f:ф b:б p:п m:м r:р w:в v:в y:й`);

/** Polivanov's system, from Hepburn. */
export function japaneseInCyrillic(word: string): string {
    return capitalize(polivanov(word.toLowerCase().replace('tch', 'tтch').replace('tт', 't').replace('ssh', 'sсsh').replace('sс', 's')));
}

const INITIALS = pairsOf('b:б p:п m:м f:ф d:д t:т n:н l:л g:г k:к h:х j:цз q:ц x:с zh:чж ch:ч sh:ш r:ж z:цз c:ц s:с');
const FINALS =
    pairsOf(`a:а o:о e:э i:и u:у v:юй ai:ай ei:эй ao:ао ou:оу an:ань en:энь ang:ан eng:эн ong:ун er:эр ia:я ie:е iao:яо iu:ю ian:янь in:инь iang:ян ing:ин iong:юн
    ua:уа uo:о uai:уай ui:уй uan:уань un:унь uang:уан ve:юэ van:юань vn:юнь ya:я ye:е yao:яо you:ю yan:янь yi:и yin:инь yang:ян ying:ин yong:юн yu:юй yue:юэ yuan:юань yun:юнь
    wa:ва wo:во wu:у wai:вай wei:вэй wan:вань wen:вэнь wang:ван weng:вэн`);

/** Palladius's system, from one syllable of pinyin. */
export function pinyinInCyrillic(syllable: string): string {
    const [, initial = '', final] = /^([zcs]h|[^aeiouvyw])?(.*)$/s.exec(syllable.replace('ü', 'v'))!;
    if (final === 'i' && /^[zcs]$/.test(initial)) return `${INITIALS.get(initial)}ы`;
    return (INITIALS.get(initial) ?? initial) + (FINALS.get(/^[jqx]$/.test(initial) ? final.replace(/^u/, 'v') : final) ?? final);
}
