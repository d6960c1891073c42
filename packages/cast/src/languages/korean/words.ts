import { anyOf, tableOf } from '../../core/collections';
import { leansOf, personWordsOf } from '../unspaced/person-words';

export const PERSON_WORDS = personWordsOf({
    narrator: '나 내',
    pronouns: { male: '그', female: '그녀' },
    people: {
        male: '남자 사내 소년 청년 아버지 아버님 아빠 형 형님 오빠 오라버니 남동생 아들 남편 할아버지 아저씨 삼촌 사위 남자친구',
        female: '여자 여인 소녀 처녀 계집애 어머니 어머님 엄마 누나 누님 누이 언니 여동생 딸 아내 마누라 할머니 아주머니 아줌마 이모 고모 며느리 노파 여자친구',
        either: '사람 아이 애 친구 동생 아우 노인 녀석 놈 자식 상대 자기 자신 당신 너 우리 누구 모두',
    },
    trades: {
        male: '왕 황제 왕자 황태자 공작 백작 후작 남작 도련님 영감 영감님 장인 장인님 집사 하인 신부님',
        female: '여왕 황후 왕비 공주 황녀 성녀 부인 마님 아씨 아가씨 하녀 시녀 장모 장모님',
        either: '선생 선생님 선배 후배 학생 교수 의사 간호사 사장 사장님 부장 과장 팀장 대리 회장 형사 경찰 순사 기사 주인 손님 점원 직원 대장 마법사 병사 환자',
    },
});

/** What may follow a surname or a name. */
export const TITLES = leansOf({
    male: '군 오빠 형 형님 아저씨 도련님 영감 서방 첨지 생원 참봉 진사 주사 초시 경 왕자 공작 백작 후작 남작 공자',
    female: '양 언니 누나 여사 부인 마님 아씨 아가씨 아주머니 할머니 공주 황녀 영애',
    either: '씨 님 선생 선배 교수 박사 사장 회장 부장 과장 차장 팀장 실장 대리 대표 형사 검사 기자 작가 감독',
});
export const TITLE = anyOf(TITLES.keys());
export const ENGLISH_TITLES = tableOf(['mrs', '부인 여사'], ['miss', '양'], ['mr', '군'], ['professor', '교수'], ['doctor', '박사']);

export const SURNAME =
    /^(?:남궁|황보|제갈|선우|독고|[김이박최정강조윤장임한오서신권황안송류유전홍고문양손배백허남심노하곽성차주우구민진지엄채원천방공현함변염여추도소석선설마길연위표명기반왕금옥육인맹제모탁국은편용예봉])/;
export const PARTICLE = '(?:에게[서는도]?|한테[서는도]?|께서[는도]?|더러|하고|처럼|보다|에서[는도]?|으로|[은는이가을를의와과도만에로랑아야])';
export const SPEECH_VERB = /말[했하한]|물[었으어]|묻[는고]|대답|답[했하]|외[쳤치친]|소리[쳤치친를]|중얼|속삭|덧붙|대꾸|되물|입을 열|말을|불렀|부르짖/;
export const GIVEN_ENDINGS = { male: /[철호훈석혁식섭욱환범길돌삼웅]$/, female: /[숙순애옥녀란분례]$/ };
export const LIKELY_ENDINGS = { male: /[준규용태]$/, female: /[희자미혜아나화]$/ };
/** Lists give these to one sex, and both bear them. */
export const UNISEX = /^(?:[서시지하태재][윤율현원안우인하]|[정수지][민현수]|[은연]우|[유수]진|[현희][서수원진])$/;
