/**
 * Wraps the services that store data, and the handles that they open, so that each asynchronous call is one step.
 * A `failure` rejects one step. An `interruption` also rejects every later step, so that, as in a terminated process,
 * no clean-up takes effect. A rejected write stores half of its bytes.
 */
export function createFaultInjector(services) {
  const stepNames: string[] = [];
  let fault: { mode: 'failure' | 'interruption'; stepIndex: number } | null = null;

  async function runStep(name, method, methodArguments) {
    const stepIndex = stepNames.push(name) - 1;
    if (stepIndex === fault?.stepIndex) {
      const bytes = methodArguments.at(-1);
      if (ArrayBuffer.isView(bytes)) await method(...methodArguments.slice(0, -1), bytes.subarray(0, bytes.length / 2));
      throw new Error(`Injected ${fault.mode} at step ${stepIndex} (${name})`);
    }
    if (fault?.mode === 'interruption' && stepIndex > fault.stepIndex) throw new Error('The process has ended.');
    const result = await method(...methodArguments);
    return name.startsWith('open') ? wrapMethods(result) : result;
  }

  function wrapMethods(target) {
    const members = Object.entries(target).map(([name, member]) => [
      name,
      typeof member === 'function' ? (...methodArguments) => runStep(name, member, methodArguments) : member,
    ]);
    return Object.fromEntries(members);
  }

  /** Restarts the step count. */
  function setFault(nextFault: typeof fault) {
    stepNames.length = 0;
    fault = nextFault;
  }

  const faultyServices = {
    ...services,
    cloudBackup: wrapMethods(services.cloudBackup),
    deviceStateStore: wrapMethods(services.deviceStateStore),
    fileStore: wrapMethods(services.fileStore),
    sqliteDriver: wrapMethods(services.sqliteDriver),
  };
  return { faultyServices, stepNames, setFault };
}
