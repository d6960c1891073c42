import '../../../jest/app-modules';

import { Linking } from 'react-native';
import * as ImagePicker from 'expo-image-picker';
import { useNetworkState } from 'expo-network';
import { PRODUCT_IDS } from '@facing/contract';
import { act, configure, fireEvent, screen } from '@testing-library/react-native';

import { packs } from '@/shared/device';
import { prefer } from '@/shared/preferences';

import { currentTier, saveUsage, usageToday, useEntitlement } from '@/entities/entitlement';

import { addText } from '../../../jest/library';
import { renderApp } from '../../../jest/render-app';
import * as store from '../../../jest/store';

jest.mock('expo-image-picker', () => ({ requestCameraPermissionsAsync: jest.fn() }));
configure({ asyncUtilTimeout: 30_000 });

async function press(name, role = 'button') {
    const controls = await screen.findAllByRole(role, { name });
    await act(async () => fireEvent.press(controls.at(-1)));
}

function onFree() {
    prefer({ onboarded: true });
    useEntitlement.setState({ purchase: null, passStart: 0, passEnd: 1 });
}

it('starts the pass in onboarding, asks before mobile data, and ends in an empty library', async () => {
    useNetworkState.mockReturnValue({ isConnected: true, type: 'CELLULAR' });
    renderApp();
    await screen.findByText('Your pass is on: 7 days left');
    await press('Download 1.2 GB, Japanese');
    await screen.findByText('Use mobile data?');
    expect(packs.download).not.toHaveBeenCalled();
    await press('Download 1.2 GB');
    expect(packs.download).toHaveBeenCalledWith('ja', expect.anything());

    await press('Start reading');
    await screen.findByText('Nothing here yet – import a photo or file.');
    expect(currentTier()).toBe('pass');
});

it('offers Settings when the camera is denied', async () => {
    onFree();
    ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    renderApp();
    await press('Import');
    await press(/Camera/);
    await screen.findByText(/may not use the camera/);
    await press('Settings');
    expect(openSettings).toHaveBeenCalled();
});

it('keeps the tier while the store is slow or refuses, and changes it on a purchase', async () => {
    onFree();
    await saveUsage({ ...(await usageToday()), localWords: 2_900 });
    renderApp('/plans');
    await screen.findByText('100 of 3,000');
    await screen.findAllByText('€4.00 a month');
    await press('Get Local');
    await screen.findByRole('progressbar');
    expect(currentTier()).toBe('free');

    await act(async () => store.refuse('network-error'));
    await screen.findByText(/Your plan hasn't changed/);
    expect(currentTier()).toBe('free');

    const purchase = { id: 'order-1', productId: PRODUCT_IDS.local, purchaseState: 'purchased', purchaseToken: 'token' };
    store.getAvailablePurchases.mockResolvedValue([purchase]);
    store.requestPurchase.mockImplementationOnce(async () => store.announce(purchase));
    await press('Retry');
    await screen.findByText('Unlimited');
    expect(currentTier()).toBe('local');
});

it('keeps a paid tier when the store is out of reach', async () => {
    onFree();
    useEntitlement.setState({ purchase: 'local' });
    store.getAvailablePurchases.mockRejectedValue(new Error('offline'));
    renderApp('/plans');
    await press('Restore purchases');
    await screen.findByText(/Your plan hasn't changed/);
    expect(currentTier()).toBe('local');
});

it('opens Plans from a locked control', async () => {
    onFree();
    const app = renderApp('/settings');
    await press('Online, locked', 'radio');
    await screen.findByText('Current plan');
    expect(app.getPathname()).toBe('/unlock');
});

it('lists a document with its pair, progress and badge', async () => {
    onFree();
    await addText(['Ein kurzer Satz.']);
    renderApp();
    await screen.findByText('German → English');
    expect(screen.getByText(/^0% translated/)).toBeTruthy();
    expect(screen.getByText('Free limit')).toBeTruthy();
});
