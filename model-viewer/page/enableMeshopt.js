// Empty on purpose. model-viewer has the meshopt decoder built in, but turns it on only after
// loading the script that `meshoptDecoderLocation` names.
