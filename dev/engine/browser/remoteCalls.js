// Function calls over a MessagePort or Worker, answered in the order made.

export function serveCalls(port, functions) {
  port.onmessage = ({data: {name, args}}) => {
    try {
      const result = functions[name](...args);
      port.postMessage({result}, result?.bytes ? [result.bytes.buffer] : []);
    } catch ({message, code, detail}) {
      port.postMessage({error: {message, code, detail}});
    }
  };
}

/** Returns `call(name, ...args)`, which resolves with the remote result. */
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
  return (name, ...args) =>
    new Promise((resolve, reject) => {
      port.postMessage({name, args});
      pendingCalls.push({resolve, reject});
    });
}
