// What signed-out athletes left on this device. It is kept for their return, unless they have no account to return to.

export function createLeftovers({ accounts, device }) {
  let owners = null;

  return {
    /** Someone has signed out, so the device must be looked at again. */
    forgetOwners() {
      owners = null;
    },

    /** Resolves to whether it wiped anything. What cannot be checked now waits for the next call. */
    async wipeDeleted({ except }) {
      const listed = (owners ??= await device.listOwners());
      const gone = [];
      for (const uid of listed.filter((owner) => owner !== except)) {
        if (!(await accounts.isDeleted(uid))) continue;
        await device.copyOf(uid).wipe();
        gone.push(uid);
        owners = null;
      }
      return gone.length > 0;
    },
  };
}
