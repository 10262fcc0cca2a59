import { useRef } from 'react';
import { postCheckIn, postDeskClaim } from '../api/bookingsApi';
import { postLabelScan } from '../api/entryApi';
import { useCancellationConsent } from './useCancellationConsent';
import { SCHEDULE_DATA, useChange } from './useChange';

// A camera reports a code in every frame. It counts again only after this long out of view.
const OUT_OF_VIEW_MS = 2000;

/** Checks in by what the camera sees: `bookingId` if given, else whichever booking it stands for. */
export function useLabelScan(bookingId) {
  const scan = useChange(bookingId ? postCheckIn : postLabelScan, {
    stale: SCHEDULE_DATA,
    inline: true,
  });
  const claim = useChange(useCancellationConsent(postDeskClaim), {
    stale: SCHEDULE_DATA,
    inline: true,
  });
  const lastSeen = useRef(new Map());
  const listening = useRef(true);

  function send(request) {
    listening.current = false;
    claim.reset();
    scan.mutate(request, { onError: () => (listening.current = true) });
  }

  function takeOffer() {
    listening.current = false;
    claim.mutate(
      { qrCode: scan.variables.qrCode },
      { onSettled: (booking) => (listening.current = !booking) },
    );
  }

  function onCode(qrCode) {
    const now = performance.now();
    const stillInView = now - lastSeen.current.get(qrCode) < OUT_OF_VIEW_MS;
    if (stillInView || listening.current) lastSeen.current.set(qrCode, now);
    if (!stillInView && listening.current) send({ id: bookingId, qrCode });
  }

  return {
    onCode,
    retry: () => send(scan.variables),
    takeOffer,
    checkedIn: scan.data ?? claim.data,
    error: claim.error ?? scan.error,
    isPending: scan.isPending || claim.isPending,
  };
}
