import type { PermissionName, Permissions, PermissionStatus } from '../../src/device/permissions';
import type { FakeContext } from './context';
import { createObservable } from './observable';
import type { PromptAnswer } from './settings';

type FinalAnswer = Exclude<PromptAnswer, 'ask'>;

const STATUS_BY_ANSWER: Record<FinalAnswer, PermissionStatus> = {
  allow: 'granted',
  deny: 'requestable',
  block: 'blocked',
};

export function createFakePermissions({ appProcess, settings }: FakeContext) {
  const prompts: PermissionName[] = [];
  const openPrompt = createObservable<{ name: PermissionName | null }>({ name: null });
  let resolveOpenPrompt: (answer: FinalAnswer) => void = () => {};
  let settingsOpenCount = 0;

  const getStatus = (name: PermissionName) => settings.get().permissions[name];

  function setStatus(name: PermissionName, status: PermissionStatus) {
    settings.update({ permissions: { ...settings.get().permissions, [name]: status } });
  }

  async function showPrompt(name: PermissionName): Promise<FinalAnswer> {
    prompts.push(name);
    const { promptAnswer } = settings.get();
    if (promptAnswer !== 'ask') return promptAnswer;
    openPrompt.update({ name });
    return new Promise((resolve) => (resolveOpenPrompt = resolve));
  }

  const permissions: Permissions = {
    checkPermission: (name) => appProcess.runOperation(() => getStatus(name)),
    requestPermission: (name) =>
      appProcess.runOperation(async () => {
        if (getStatus(name) === 'requestable') {
          setStatus(name, STATUS_BY_ANSWER[await showPrompt(name)]);
        }
        return getStatus(name);
      }),
    async openSettings() {
      settingsOpenCount += 1;
    },
  };

  return {
    ...permissions,
    /** Every system prompt shown since this launch, in order. */
    prompts,
    openPrompt,
    setStatus,
    setPromptAnswer: (promptAnswer: PromptAnswer) => settings.update({ promptAnswer }),
    /** Closes the prompt that the answer `ask` left open. */
    answerPrompt(answer: FinalAnswer) {
      openPrompt.update({ name: null });
      resolveOpenPrompt(answer);
    },
    getSettingsOpenCount: () => settingsOpenCount,
  };
}
