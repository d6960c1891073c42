import { button, pill } from '../fixtures/reading';
import { expect, openApp, test } from '../support';

const status = (page, label: string) => page.getByText(label, { exact: true }).last().locator('..');

test('a refusal and a slow store keep the tier, and a purchase changes it', async ({ page, backend: _backend }) => {
    await openApp(page, { tier: 'free', path: '/test-settings' });
    await pill(page, 'Fails').click();
    await page.goto('/plans');
    await expect(page.getByText('This build has no app store.')).toBeVisible();
    await button(page, 'Get Pro').click();
    await expect(page.getByText("Your plan hasn't changed.")).toBeVisible();
    await expect(status(page, 'Current plan')).toContainText('Free');

    await page.goto('/test-settings');
    await pill(page, 'Succeeds').click();
    await pill(page, '4 s').click();
    await page.goto('/plans');
    await page.getByText('$6.99 a month').waitFor();
    await button(page, 'Get Pro').click();
    await expect(button(page, 'Get Pro').getByRole('progressbar')).toBeVisible();
    await expect(status(page, 'Current plan')).toContainText('Free');
    await expect(status(page, 'Current plan')).toContainText('Pro');
    await expect(status(page, 'Online characters left this week')).toContainText(/\d/);
});

test.describe('in New York', () => {
    test.use({ timezoneId: 'America/New_York' });

    test('the day turns at local midnight, and turning the clock back renews nothing', async ({ page }) => {
        const wordsLeftAt = async (time: string) => {
            await page.clock.setSystemTime(time);
            await page.goto('/plans');
            return status(page, 'Words left today');
        };
        const useWords = async (words: string) => {
            await page.goto('/test-settings');
            await page.getByLabel('Words used today').fill(words);
            await button(page, 'Back').click();
            await page.getByText('Nothing here yet').waitFor();
        };
        await page.clock.setSystemTime('2040-03-10T18:00:00-05:00');
        await openApp(page, { tier: 'free' });
        await useWords('1000');
        await expect(await wordsLeftAt('2040-03-10T23:50:00-05:00')).toContainText('2,000 of');
        await expect(await wordsLeftAt('2040-03-11T00:01:00-05:00')).toContainText('3,000 of');
        await useWords('3000');
        await expect(await wordsLeftAt('2040-03-08T12:00:00-05:00')).toContainText('today0 of');
    });
});
