import { Converter } from 'opencc-js/t2cn';

const convert = Converter({ from: 'tw', to: 'cn' });

/** The rules are written for simplified characters. Offsets stay as they were. */
export function simplified(text: string): string {
    const converted = convert(text);
    return converted.length === text.length ? converted : text;
}
