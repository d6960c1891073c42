packages:
    - mobile
    - api
    - extension
    - packages/*
    # These have manifests because npm reads the root's for an install from git, and knows no `workspace:`.
    - bench
    - e2e
    - scripts

onlyBuiltDependencies:
    - '@shopify/react-native-skia'
    - better-sqlite3

ignoredBuiltDependencies:
    - esbuild
    - llama.rn
    - node-llama-cpp
    - onnxruntime-node
    - protobufjs
    - sharp
    - spawn-sync

ignoredOptionalDependencies:
    - '@node-llama-cpp/*-cuda*'
    - '@node-llama-cpp/*-vulkan'
    - '@node-llama-cpp/linux-armv7l'
    - '@node-llama-cpp/linux-riscv64'

patchedDependencies:
    expo-share-intent@8.0.1: patches/expo-share-intent@8.0.1.patch
    llama.rn@0.12.9: patches/llama.rn@0.12.9.patch
    onnxruntime-react-native@1.24.3: patches/onnxruntime-react-native@1.24.3.patch
