import { simulator } from './simulator';

const SECONDS = 45;
let timer: number | undefined;

/** Moves the phone in a straight line to the job that was last on the map. */
export function driveToJob() {
  const from = simulator.conditions.get().position;
  const to = simulator.destination.get() ?? from;
  let elapsed = 0;

  window.clearInterval(timer);
  timer = window.setInterval(() => {
    const share = ++elapsed / SECONDS;
    simulator.set({
      position: {
        lat: from.lat + (to.lat - from.lat) * share,
        lng: from.lng + (to.lng - from.lng) * share,
      },
    });
    if (share >= 1) {
      window.clearInterval(timer);
    }
  }, 1000);
}
