import { expect, test as base } from '../driver/fixtures';
import { getText } from '../driver/locators';
import { expectCabRules } from './expectCabRules';

interface CabRulesFixtures {
  /** Waits until `visibleText` is displayed, then measures the screen or dialog. */
  checkScreen: (name: string, visibleText: string) => Promise<void>;
}

export const test = base.extend<CabRulesFixtures>({
  async checkScreen({ phone, language }, use) {
    await use(async (name, visibleText) => {
      await expect(getText(phone, visibleText).last()).toBeVisible();
      await expectCabRules(phone.page, `${language} ${name}`);
    });
  },
});
