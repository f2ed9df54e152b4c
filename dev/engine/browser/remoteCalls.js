// Function calls over a MessagePort or Worker, answered in the order made.

/** A copy of a large buffer would interrupt the audio thread. */
function listReplyBuffers({value, writtenFiles = []} = {}) {
  const arrays = [
    value?.bytes ?? [],
    writtenFiles.map(file => file.parts),
  ].flat(2);
  return arrays.map(array => array.buffer);
}

export function serveCalls(port, functions) {
  port.onmessage = ({data: {name, args}}) => {
    try {
      const result = functions[name](...args);
      port.postMessage({result}, listReplyBuffers(result));
    } catch ({message, code, detail}) {
      port.postMessage({error: {message, code, detail}});
    }
  };
}

/** Returns `call(name, args, transferredBuffers)`, which resolves with the remote result. */
export function connectCalls(port) {
  const pendingCalls = [];
  port.onmessage = ({data: {result, error}}) => {
    const {resolve, reject} = pendingCalls.shift();
    if (error) {
      reject(Object.assign(new Error(error.message), error));
    } else {
      resolve(result);
    }
  };
  return (name, args = [], transferredBuffers = []) =>
    new Promise((resolve, reject) => {
      port.postMessage({name, args}, transferredBuffers);
      pendingCalls.push({resolve, reject});
    });
}
