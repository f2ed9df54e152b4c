/** Real multi-touch input. Each finger has a numeric id; points are `{x, y}`. */
async function createTouchscreen(page) {
  const session = await page.context().newCDPSession(page);
  const fingers = new Map();
  const sendEvent = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', {type, touchPoints});

  function placeFinger(type, id, {x, y}) {
    fingers.set(id, {id, x, y});
    return sendEvent(type, [...fingers.values()]);
  }

  return {
    press: (id, point) => placeFinger('touchStart', id, point),
    async move(id, {x, y}, stepCount = 8) {
      const start = fingers.get(id);
      for (let step = 1; step <= stepCount; step++) {
        await placeFinger('touchMove', id, {
          x: start.x + ((x - start.x) * step) / stepCount,
          y: start.y + ((y - start.y) * step) / stepCount,
        });
      }
    },
    /** Moves several fingers in one event; `points` are indexed by finger id. */
    moveTogether(points) {
      points.forEach(({x, y}, id) => fingers.set(id, {id, x, y}));
      return sendEvent('touchMove', [...fingers.values()]);
    },
    release(id) {
      const finger = fingers.get(id);
      fingers.delete(id);
      return sendEvent('touchEnd', [finger]);
    },
    async cancel() {
      await sendEvent('touchCancel', []);
      fingers.clear();
    },
  };
}

/** Returns a point inside an element, given as fractions of its size. */
async function getPoint(locator, fractionX = 0.5, fractionY = 0.5) {
  await locator.waitFor();
  const {x, y, width, height} = await locator.boundingBox();
  return {x: x + width * fractionX, y: y + height * fractionY};
}

module.exports = {createTouchscreen, getPoint};
