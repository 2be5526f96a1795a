import { i18n } from "../src/core/i18n/i18n";

beforeEach(async () => {
  await i18n.changeLanguage("en");
});

afterEach(() => {
  jest.useRealTimers();
});
