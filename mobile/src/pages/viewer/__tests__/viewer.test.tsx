import '../../../../jest/app-modules';

import { setStringAsync } from 'expo-clipboard';
import { shareAsync } from 'expo-sharing';
import { DOT_PNG } from '@facing/documents/fixtures';
import { TEST_BLOCK_TEXTS } from '@facing/engine/testing';
import { act, configure, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { desk, files } from '@/shared/device';
import { prefer } from '@/shared/preferences';

import { useEntitlement } from '@/entities/entitlement';
import { arrivalsOfFiles, importArrival } from '@/features/import-document';

import { renderApp } from '../../../../jest/render-app';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => undefined) }));
configure({ asyncUtilTimeout: 60_000 });

const press = async (name, role = 'button') => fireEvent.press((await screen.findAllByRole(role, { name })).at(-1));
const lettering = () =>
    screen.UNSAFE_root.findAll(node => node.type === 'RNSVGTSpan')
        .map(node => node.props.content)
        .join('');
const [SOURCE] = TEST_BLOCK_TEXTS;
const TRANSLATION = [...SOURCE].reverse().join('');

/** Jest lays nothing out, so whatever waits for its size is given one. */
function layOut() {
    const event = { nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 200 } }, persist() {} };
    act(() => screen.UNSAFE_root.findAll(node => node.type === 'View' && node.props.onLayout).forEach(node => node.props.onLayout(event)));
}

it('sets a picture’s translation in native SVG, copies a block, and shares a watermarked copy', async () => {
    prefer({ onboarded: true });
    useEntitlement.setState({ purchase: null, passStart: 0, passEnd: 1 });
    await files.write('picked.png', DOT_PNG);
    const { id } = await importArrival(arrivalsOfFiles([{ uri: await files.uri('picked.png'), name: 'Sign.png' }])[0]);
    renderApp(`/viewer/${id}`);
    await screen.findByRole('radio', { name: 'Bilingual, locked' });
    layOut();
    layOut();
    await waitFor(() => expect(lettering()).toContain(TRANSLATION));

    await press('Original', 'radio');
    expect(lettering()).toBe('');
    await press(SOURCE);
    await press('Copy the translation');
    await screen.findByRole('button', { name: 'Copied' });
    expect(setStringAsync).toHaveBeenCalledWith(TRANSLATION);
    await press('Close');

    const writeCopy = jest.spyOn(desk, 'writeCopy').mockResolvedValue();
    await press('Export');
    await press('Export PDF');
    await waitFor(() =>
        expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/Sign \(en\)\.pdf$/), expect.objectContaining({ mimeType: 'application/pdf' })),
    );
    expect(writeCopy.mock.calls[0][1]).toMatchObject({ content: 'translated', watermark: 'Translated with Facing Page' });
});
