import type { LanguageTable } from '../types';

export const RUSSIAN: LanguageTable = {
    titles: {
        mr: 'господин мистер месье мсье мосье герр пан сеньор',
        mrs: 'госпожа миссис мадам фрау пани сеньора',
        miss: 'мисс мадемуазель фрейлейн',
        sir: 'сэр',
        lord: 'лорд',
        lady: 'леди',
    },
    ranks: {
        male: 'князь граф барон король принц царь император герцог генерал полковник поручик старец чиновник лакей слуга извозчик кучер купец барин',
        female: 'княгиня княжна графиня баронесса королева принцесса царица императрица герцогиня генеральша служанка горничная няня барыня',
        mostlyMale: 'превосходительство сиятельство благородие величество высочество',
        either: 'доктор профессор капитан майор лейтенант сержант следователь инспектор директор товарищ мастер командир',
    },
    kin: { male: 'отец папа дядя дядюшка дед дедушка брат', female: 'мать мама маменька матушка тетя тётя тетка тетушка бабушка сестра' },
    people: {
        male: 'мужчина человек юноша мальчик парень старик муж сын друг приятель гость хозяин незнакомец герой',
        female: 'женщина девушка девочка дама старуха старушка жена дочь подруга гостья хозяйка незнакомка героиня',
    },
    subjects: { male: 'он тот', female: 'она та' },
    objects: { male: 'его ему него нему', female: 'ее её ей нее неё ней' },
    firstPerson: 'я меня мне мной',
    speechVerbs: `(?:сказа|спроси|спрашива|ответи|отвеча|(?:про|за|до)?говори|(?:за|про|вс)?крича|(?:вс)?крикну|воскликну|(?:про|за)?шепта|шепну|(?:про|за)?бормота|замети|продолжа|продолжи|прибави|добави|возрази|переби|прерва|повтори|(?:по)?дума|нача|(?:про)?молви|подхвати|объясни|поясни|заяви|предложи|подтверди|попроси|буркну|(?:про)?ворча|вздохну|уточни|переспроси|броси|заключи|сообщи|хмыкну|фыркну|рявкну|кивну)ла?
        произн[её]с(?:ла)? (?:отозва|согласи|удиви|усмехну|улыбну|обрати|осведоми|поинтересова|засмея|рассмея|возмути|вмеша|откликну)л(?:ся|ась) говорит спрашивает отвечает кричит шепчет`,
    modifiers: 'мой моя наш наша милый милая дорогой дорогая бедный бедная старый старая молодой молодая любезный уважаемый уважаемая наконец вдруг тихо',
    prepositions: 'к ко с со у о об от для за перед над под при про без до по на через между',
    placePrepositions: 'в во из',
    placeWords: 'улица проспект площадь мост переулок река озеро город остров',
    notNames: 'бог бога богу богом боже господь господи господа христос христа вы вас вам вами ваш ваша ваше ваши глава часть',
    particles: 'де фон ван',
    selfNaming: /(?:^| )(?:меня зовут|мо[её] имя)$/,
    staysSpeech:
        /^\s*(?:я (?:\p{L}+ть |те|ва|не |бы|же|вед|уж|зна|дума|хо)|(?:ты|вы|мы|это|что|чтобы?|а|но|да|то|так|как|если|потому|ведь|вот|ну|нет|значит|только|мне|тебе|вам)(?!\p{L}))/u,
    manners: [
        /(?<!\p{L})(?:ты|теб[яе]|тобой|тво[йяеёи])(?!\p{L})|[еёи]шь(?:ся)?(?!\p{L})/iu,
        /(?<!\p{L})(?:вы|ва[см]|вами|ваш[аеиу]?)(?!\p{L})|[еёийь]те(?:сь)?(?!\p{L})/iu,
        /-с(?!\p{L})|судар[ьы]|извол|благороди|превосходительств|сиятельств/iu,
    ],
    voice: /^голос(?:ок)?$/,
    reaction: /молч|не отве[тч]|ни слова/,
    clitics: /-(?:с|то|ка|де|таки|сан|кун|тян|сама|старш\p{L}+)$/u,
    agreement: { male: /л(?:ся)?$|[её][сзк]$|[ое]г$/, female: /ла(?:сь)?$/ },
    surnames: { male: /(?:[оеё]в|[иы]н|[сц]к[ио]й)$/, female: /(?:[оеё]ва|[иы]на|[сц]кая)$/ },
    nominatives: 'а я й ь ий ый ой ая ел ев ец ок',
};

export const UKRAINIAN: LanguageTable = {
    titles: { mr: 'пан містер добродій', mrs: 'пані місіс', miss: 'панна міс', sir: 'сер', lord: 'лорд', lady: 'леді' },
    ranks: { male: 'князь граф король принц генерал полковник', female: 'княгиня графиня королева принцеса', either: 'лікар доктор професор капітан' },
    kin: { male: 'батько тато дядько дід брат', female: 'мати мама тітка баба бабуся сестра' },
    people: { male: 'чоловік хлопець парубок син', female: 'жінка дівчина дружина донька' },
    subjects: { male: 'він', female: 'вона' },
    firstPerson: 'я мене мені',
    speechVerbs:
        '(?:сказа|(?:с|за)пита|відпові|відказа|(?:про)?мови|(?:ви)?гукну|крикну|прошепоті|дода|(?:по)?дума|зауважи|поясни|продовжи)(?:в|ла) каже питає відповідає',
    modifiers: 'мій моя любий люба дорогий дорога старий стара',
    prepositions: 'до з із від для за перед над під про без по на',
    placePrepositions: 'в у',
    placeWords: 'вулиця площа річка місто',
    notNames: 'бог бога боже господи господь ви вас вам розділ',
    agreement: { male: /[аиіуя]в(?:ся)?$|шов$/, female: /ла(?:с[яь])?$/ },
    surnames: { male: /(?:[оеє]в|[сцз]ький)$/, female: /(?:[оеє]ва|[сцз]ька)$/ },
    nominatives: 'а я о й ь ий ка га ха',
};

export const POLISH: LanguageTable = {
    titles: { mr: 'pan', mrs: 'pani', miss: 'panna', sir: 'sir', lord: 'lord', lady: 'lady' },
    ranks: {
        male: 'król książę hrabia ksiądz generał',
        female: 'królowa księżna księżniczka hrabina',
        either: 'doktor dr profesor kapitan komisarz inspektor',
    },
    kin: { male: 'ojciec tata wuj wujek dziadek brat', female: 'matka mama ciotka ciocia babcia siostra' },
    people: { male: 'mężczyzna chłopak chłopiec starzec mąż syn', female: 'kobieta dziewczyna żona córka' },
    subjects: { male: 'on', female: 'ona' },
    firstPerson: 'ja mnie mi',
    speechVerbs:
        '(?:(?:od)?powiedzia|(?:za|s)?pyta|(?:od)?rzek|odpar|zawoła|doda|(?:szep|krzyk|mruk|westch)n[ąę]|stwierdzi|zauważy|wyjaśni|pomyśla|przerwa|mówi)ł(?:a|[ae]m)? mówi pyta',
    modifiers: 'mój moja drogi droga kochany kochana stary stara się',
    prepositions: 'do z ze od dla za przed nad pod o bez po na u',
    placePrepositions: 'w we',
    placeWords: 'ulica plac rzeka miasto',
    notNames: 'bóg boga boże jezus jezu rozdział',
    agreement: { male: /ł$/, female: /ła$/ },
    surnames: { male: /(?:s|c|dz)ki$/, female: /(?:s|c|dz)ka$/ },
    nominatives: 'a ia ka ga ra ta da t ek eł y',
};

export const CZECH: LanguageTable = {
    titles: { mr: 'pan', mrs: 'paní', miss: 'slečna', sir: 'sir', lord: 'lord', lady: 'lady' },
    ranks: { male: 'král princ kníže hrabě doktor profesor kapitán inspektor', female: 'královna princezna kněžna hraběnka doktorka profesorka' },
    kin: { male: 'otec táta strýc děda bratr', female: 'matka máma maminka teta babička sestra' },
    people: { male: 'muž chlapec kluk stařec manžel syn', female: 'žena dívka holka manželka dcera' },
    subjects: { male: 'on', female: 'ona' },
    firstPerson: 'já mě mi mně',
    speechVerbs:
        '(?:řek|(?:ze)?pta|odpovědě|(?:za|z)vola|(?:za)?šepta|doda|pravi|vykřik|poznamena|namít|pokračova|vysvětli|pomysle|odvěti|zamumla)la? říká ptá',
    modifiers: 'můj moje milý milá drahý drahá starý stará se si',
    prepositions: 'k ke s z ze od pro za před nad pod o bez po na u',
    placePrepositions: 'v ve do',
    placeWords: 'ulice náměstí řeka město',
    notNames: 'bůh boha bože ježíš kapitola',
    agreement: { male: /l$/, female: /la$/ },
    surnames: { male: /ý$/, female: /á$/ },
    nominatives: 'a e á ý ka ra ek el r',
};
